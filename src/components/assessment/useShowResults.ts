import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { selectAssessment } from '../../redux/resultsSlice';

/** Returns a function that opens the Results tab on an assessment, from any screen. */
export function useShowResults(): (assessmentId: string) => void {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return assessmentId => {
    dispatch(selectAssessment(assessmentId));
    navigation.navigate('Tabs', { screen: 'Results' }, { pop: true });
  };
}
