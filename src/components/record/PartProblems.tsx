import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { Part } from '@/services/records/types';
import { ServiceError, type ServiceErrorCode } from '@/services/ServiceError';

const MAX_NAMED_FILE_COUNT = 3;

function getProblem({ isFileMissing, indexState, indexError }: Part): string | null {
  if (isFileMissing) return t('record.missingTitle');
  // A queued part keeps the error of its last attempt, which a retry may still clear.
  if (!indexError || indexState === 'pending' || indexState === 'processing') return null;
  return getErrorMessage(new ServiceError(indexError as ServiceErrorCode));
}

function formatFilenames(allFilenames: string[]): string {
  const filenames = allFilenames.slice(0, MAX_NAMED_FILE_COUNT).join(', ');
  const count = allFilenames.length - MAX_NAMED_FILE_COUNT;
  return count > 0 ? t('record.moreFiles', { filenames, count }) : filenames;
}

/** One notice for each reason why parts are missing or have no searchable text, with the files it applies to. */
export function PartProblems({ parts }: { parts: Part[] }): ReactElement[] {
  const filenamesByProblem = new Map<string, string[]>();
  for (const part of parts) {
    const problem = getProblem(part);
    if (problem) filenamesByProblem.set(problem, [...(filenamesByProblem.get(problem) ?? []), part.filename]);
  }
  return [...filenamesByProblem].map(([problem, filenames]) => (
    <Notice key={problem} tone="error" title={problem} message={formatFilenames(filenames)} />
  ));
}
