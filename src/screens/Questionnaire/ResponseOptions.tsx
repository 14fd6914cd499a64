import { useContext, type ReactElement } from 'react';

import { RESPONSE_VALUES, type ResponseValue } from '../../utils/assessment';
import { SelectedValueContext } from './contexts';
import { ResponseOption } from './ResponseOption';

interface ResponseOptionsProps {
  compact: boolean;
  onSelect(value: ResponseValue): void;
}

export function ResponseOptions(props: ResponseOptionsProps): ReactElement[] {
  const selectedValue = useContext(SelectedValueContext);
  return RESPONSE_VALUES.map(value => (
    <ResponseOption key={value} value={value} checked={value === selectedValue} {...props} />
  ));
}
