import type { ReactElement } from 'react';

import { SCENARIOS } from '../scenarios/scenarios';
import { FAULT_STORAGE_KEY, FAULTS, getFault } from './faults';

function splitCamelCase(camelCaseName: string): string {
  return camelCaseName.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
}

export function PreviewControls(): ReactElement {
  return (
    <>
      <h2>Load a scenario</h2>
      {Object.keys(SCENARIOS).map(name => (
        <a key={name} href={`?scenario=${name}`}>
          {splitCamelCase(name)}
        </a>
      ))}
      <h2>Simulate a fault</h2>
      <select
        aria-label="Fault"
        defaultValue={getFault()}
        onChange={event => sessionStorage.setItem(FAULT_STORAGE_KEY, event.target.value)}
      >
        {FAULTS.map(fault => (
          <option key={fault} value={fault}>
            {splitCamelCase(fault)}
          </option>
        ))}
      </select>
      Faults at launch need a reload.
    </>
  );
}
