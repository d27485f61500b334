import { errorReply, type ErrorReply, type Wording } from '@hometown-tax/contract';
import { isAxiosError } from 'axios';
import { currentLanguage } from '@/i18n';

const unreachable: Wording = {
  ja: 'サーバーに接続できません。通信環境を確認して、もう一度お試しください。',
  en: 'The server cannot be reached. Check your connection and try again.',
};

/** A refusal in the operator's language. `status` is 0 when no reply came. */
export class ApiError extends Error {
  readonly code: string;
  readonly field?: string;
  readonly details?: Record<string, unknown>;

  constructor(
    readonly status: number,
    { code, message, field, details }: ErrorReply['error'],
  ) {
    super(message);
    this.code = code;
    this.field = field;
    this.details = details;
  }
}

export async function toApiError(failure: unknown): Promise<ApiError> {
  const response = isAxiosError(failure) ? failure.response : undefined;
  // A refused download arrives as a file too.
  const body: unknown =
    response?.data instanceof Blob
      ? await new Response(response.data).json().catch(() => null)
      : response?.data;
  const refusal = errorReply.safeParse(body).data?.error;
  return new ApiError(
    response?.status ?? 0,
    refusal ?? { code: 'unreachable', message: unreachable[currentLanguage()] },
  );
}
