import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openInfoRow, pressControl } from '../../../dev/testing/actions';
import { TestPhone } from '../../../dev/testing/TestPhone';

async function openHelpLines(regionCode: string): Promise<void> {
  const phone = await TestPhone.create();
  phone.regionCode = regionCode;
  await phone.launch();
  await openInfoRow('When you need more help');
}

function listRegions(): string[] {
  return screen.getAllByText(/^(Germany|Switzerland)$/).map(heading => heading.props.children);
}

it("lists the device's region first", async () => {
  await openHelpLines('CH');

  await pressControl('Other countries');

  expect(listRegions()).toEqual(['Switzerland', 'Germany']);
});

it('lists every region if the device is in none of them', async () => {
  await openHelpLines('FR');

  expect(listRegions()).toEqual(['Germany', 'Switzerland']);
});

it('calls a help line on a tap', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openHelpLines('DE');

  await pressControl(/^Call TelefonSeelsorge/);

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:08001110111');
});

it('shows an alert if the device cannot call', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no handler'));
  await openHelpLines('DE');

  await pressControl(/^Call TelefonSeelsorge/);

  expect(screen.getByRole('alert')).toHaveTextContent(/No app on this device/);
});
