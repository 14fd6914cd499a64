import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';

import { showToast } from '../redux/toastSlice';

/** Tells the user if no app handles the URL, as with a phone number on a tablet. */
export function useOpenUrl(): (url: string) => void {
  const dispatch = useDispatch();
  return url => {
    Linking.openURL(url).catch(() => dispatch(showToast('linkFailed')));
  };
}
