const LINKED_CODE = /\/join\/([a-z\d]+)/i;

/** The code in an invite link, or in a message that holds one. */
export function codeInInviteLink(text: string): string | null {
  return LINKED_CODE.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** A code as it was typed or pasted: in any case, with spaces, or as the whole link. */
export function readInviteCode(text: string): string {
  return codeInInviteLink(text) ?? text.replace(/\s/g, '').toUpperCase();
}
