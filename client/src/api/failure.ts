import { Problem, type ProblemBody, problemBody } from '@aplomb/domain/api/problem';
import { isAxiosError } from 'axios';
import { currentLanguage, i18n } from '@/i18n';

/** Any error, in words for the person: a rule's refusal, the server's, or a lost connection. */
export function describeFailure(error: unknown): ProblemBody {
  if (error instanceof Problem) return error.in(currentLanguage());
  if (!isAxiosError(error)) return { status: 0, code: 'unexpected', detail: i18n.t('unexpected') };

  const status = error.response?.status ?? 0;
  const refusal = problemBody.safeParse(error.response?.data).data;
  return refusal ?? { status, code: 'unreachable', detail: i18n.t('unreachable') };
}
