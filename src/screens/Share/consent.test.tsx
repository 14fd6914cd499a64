import { screen } from '@testing-library/react-native';

import type { StubServer } from '../../../dev/stubServer/stubServer';
import { pressControl } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import {
  consentToCompany,
  consentToResearch,
  createSharingPhone,
  openShare,
  sendAndWaitForText,
} from '../../../dev/testing/sharing';
import type { TestPhone } from '../../../dev/testing/TestPhone';
import { getById } from '../../utils/content';
import type { CompanyPayload } from '../../utils/submission';

const RESEARCH_FIELDS = ['blockIds', 'month', 'scaleMeans', 'submissionId', 'target'];

let phone: TestPhone;
let stub: StubServer;

beforeEach(async () => {
  ({ phone, stub } = await createSharingPhone());
  await phone.launch();
  await openShare();
});

afterEach(() => stub.close());

function listBodies(): CompanyPayload[] {
  return stub.requests.map(request => JSON.parse(request.body));
}

it('starts with both switches off', () => {
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

it('disables Send without a consent', () => {
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('names the operator', () => {
  expect(screen.getByText(/run by Demo Operator/)).toBeOnTheScreen();
});

it('sends nothing on consent alone (acceptance check 8)', async () => {
  await consentToResearch();
  await consentToCompany();

  expect(stub.requests).toEqual([]);
});

it('sends nothing to a target without a consent', async () => {
  await consentToResearch();

  await sendAndWaitForText('Sent');

  expect(listBodies().map(body => body.target)).toEqual(['research']);
});

it('sends research exactly the allowed fields', async () => {
  await consentToResearch();

  await sendAndWaitForText('Sent');

  expect(listBodies().map(body => Object.keys(body).sort())).toEqual([RESEARCH_FIELDS]);
});

it('sends the company exactly the allowed fields', async () => {
  await consentToCompany();

  await sendAndWaitForText('Sent');

  const expectedFields = [...RESEARCH_FIELDS, 'orgCode', 'teamCode'].sort();
  expect(listBodies().map(body => Object.keys(body).sort())).toEqual([expectedFields]);
});

it('sends what the preview shows', async () => {
  await consentToCompany('4trw-9hcd ');
  await pressControl('Show all');
  const shownRows = screen
    .getAllByTestId('payloadField')
    .map(row =>
      row.findAll(node => typeof node.children[0] === 'string').map(node => node.children[0]),
    );

  await sendAndWaitForText('Sent');

  const body = listBodies()[0]!;
  expect(shownRows).toEqual([
    ['Shared with', 'My company'],
    ['Month', body.month],
    ['Random ID', body.submissionId],
    ['Organisation code', body.orgCode],
    ['Team code', body.teamCode],
    ...Object.entries(body.scaleMeans).map(([scaleId, mean]) => [
      getById(content.scales, scaleId).name,
      mean.toFixed(2),
    ]),
    ['Block IDs', body.blockIds.join(', ')],
  ]);
});

it('gives each target its own submission ID', async () => {
  await consentToResearch();
  await consentToCompany();

  await sendAndWaitForText('Thank you for sharing');

  expect(stub.storedSubmissionIds.size).toBe(2);
});

it('sends nothing to either target while a code is missing', async () => {
  await consentToResearch();
  await consentToCompany(' - ');

  await sendAndWaitForText('Enter the team code.');

  expect(stub.requests).toEqual([]);
});

it('sends research although a withdrawn company consent lacks its codes', async () => {
  await consentToCompany('');
  await pressControl('Share with my company', 'switch');
  await consentToResearch();

  await sendAndWaitForText('Sent');

  expect(listBodies().map(body => body.target)).toEqual(['research']);
});

it('asks for consent again for the next assessment', async () => {
  await consentToResearch();
  await sendAndWaitForText('Sent');
  await phone.seedCompletedAssessment();

  await phone.restart();
  await openShare();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

it('is unavailable in a build without a server', async () => {
  phone.serverUrl = null;

  await phone.restart();
  await openShare();

  expect(screen.getByText('Sharing isn’t available')).toBeOnTheScreen();
});
