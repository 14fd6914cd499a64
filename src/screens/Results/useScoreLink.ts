import { useNavigation } from '@react-navigation/native';

import { useDescribeScore } from '../../components/results/useDescribeScore';
import type { ScaleScore } from '../../utils/scoring';

interface ScoreLinkProps {
  'aria-label': string;
  onPress(): void;
}

/** Returns a function that gives the props of a control that opens a scale's detail screen. */
export function useScoreLink(
  assessmentId: string,
): (score: ScaleScore, name?: string) => ScoreLinkProps {
  const navigation = useNavigation();
  const describeScore = useDescribeScore();
  return (score, name) => ({
    'aria-label': describeScore(score, name),
    onPress: () => navigation.navigate('ScaleDetail', { assessmentId, scaleId: score.scale.id }),
  });
}
