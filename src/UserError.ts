/** A failure whose message is written for the user and is shown as it is. */
export class UserError extends Error {}

export const NO_SPACE = 'Not enough space to save this project.';

/** The platforms give no code for a full disk, so any failed write reads as one. */
export const writing = <T>(write: Promise<T>) =>
  write.catch(() => {
    throw new UserError(NO_SPACE);
  });

export function messageFor(error: unknown, fallback: string) {
  if (error instanceof UserError) {
    return error.message;
  }
  console.warn(error);
  return fallback;
}
