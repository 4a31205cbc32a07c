const USER_MESSAGES = {
  storage_full: 'Not enough storage',
  corrupt_image: 'This image is damaged and can’t be opened.',
  unsupported_image: 'This file isn’t a picture that Jotlens can open.',
  image_too_large: 'This picture is too large to open.',
  missing_file: 'The file is no longer on this phone.',
  out_of_memory: 'The phone is low on memory. Close other apps and try again.',
  queue_full: 'Still saving your last shots. Try again in a moment.',
  timeout: 'This took too long. Try again.',
  cancelled: 'Cancelled',
} as const;

export type ErrorCode = keyof typeof USER_MESSAGES;

/** The code is part of the message because only the message crosses a worklet boundary. */
export function createAppError(code: ErrorCode, detail: string): Error {
  'worklet';
  return new Error(`[${code}] ${detail}`);
}

export function getErrorCode(error: unknown): ErrorCode | null {
  const message = String(error);
  const codes = Object.keys(USER_MESSAGES) as ErrorCode[];
  return codes.find((code) => message.includes(`[${code}]`)) ?? null;
}

/** Returns text for the user: the error's known cause, or else `fallbackMessage`. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  const code = getErrorCode(error);
  return code ? USER_MESSAGES[code] : fallbackMessage;
}
