// A browser's session is an HttpOnly cookie, which scripts never see.
export const sessionToken = (): string | null => null;

export async function setSessionToken(_next: string | null) {}
