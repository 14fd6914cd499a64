import type { Results } from '../../src/utils/results';
import { createCompanyPayload, createResearchPayload } from '../../src/utils/submission';
import type { CompanyPayload, ResearchPayload } from '../../src/utils/submission';
import demo from '../server/demo.json';
import { content } from './content';
import { createScores } from './scores';

const RESULTS: Results = {
  assessment: {
    id: 'assessment',
    status: 'completed',
    jobContext: 'shift',
    completedLocalTime: '2027-01-31T23:59',
  },
  scores: createScores({ time_pressure: 4.5 }),
};

export function createTestResearchPayload(submissionId = 'r'.repeat(21)): ResearchPayload {
  return createResearchPayload(submissionId, RESULTS, content.blocks);
}

export function createTestCompanyPayload(
  submissionId = 'c'.repeat(21),
  teamCode = demo.teamCode,
): CompanyPayload {
  const codes = { orgCode: demo.organizationCode, teamCode };
  return createCompanyPayload(submissionId, RESULTS, content.blocks, codes);
}
