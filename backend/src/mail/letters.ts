import { t } from '@flatmate/core';

export interface Letter {
  subject: string;
  text: string;
}

function codeText(code: string, ...advice: string[]): string {
  return [t('Your code is {code}', { code }), '', ...advice, ''].join('\n');
}

export function resetLetter({
  code,
  isMailed,
}: {
  code: string;
  isMailed: boolean;
}): Letter {
  return {
    subject: t('Reset your Flatmate password'),
    text: codeText(
      code,
      isMailed
        ? t('Type it into Flatmate within 15 minutes.')
        : t('Type it into Flatmate within a day.'),
      t('If you did not ask for it, your password stays as it is.'),
    ),
  };
}

/** No link and none of the sender's text: until it is confirmed, the address may be a stranger's. */
export function confirmationLetter(code: string): Letter {
  return {
    subject: t('Confirm your address for Flatmate'),
    text: codeText(
      code,
      t('Type it into Flatmate within an hour, to get your reminders by mail.'),
      t('If you did not ask for it, you need not do anything.'),
    ),
  };
}

export function addressChangedLetter(email: string): Letter {
  return {
    subject: t('Your Flatmate address was changed'),
    text: [
      t('Your Flatmate account now signs in as {email}.', { email }),
      t('If that was not you, tell whoever runs your flat’s server.'),
      '',
    ].join('\n'),
  };
}
