import { MAIL_CODE } from '@hibinoki/domain';

const { minutes } = MAIL_CODE;

const WORDS = {
  ja: {
    confirmEmail: {
      subject: '【ひびのき】メールアドレスの確認コード',
      how: `アプリに次のコードを入力してください。${minutes}分間有効です。`,
    },
    resetPassword: {
      subject: '【ひびのき】パスワード再設定のコード',
      how: `パスワードを再設定するには、アプリに次のコードを入力してください。${minutes}分間有効です。ほかの人には教えないでください。`,
    },
    otherwise: 'お心当たりがない場合は、このメールを破棄してください。',
  },
  en: {
    confirmEmail: {
      subject: 'Your Hibinoki confirmation code',
      how: `Enter this code in the app within ${minutes} minutes to confirm your address.`,
    },
    resetPassword: {
      subject: 'Your Hibinoki password reset code',
      how: `Enter this code in the app within ${minutes} minutes to set a new password. Tell it to nobody.`,
    },
    otherwise: 'If you did not ask for it, you can ignore this email.',
  },
};

/** The address may be a stranger's, so this mail holds nothing that a user wrote. */
export function codeMail(code, purpose, locale) {
  const { subject, how } = WORDS[locale][purpose];
  return { subject, text: [how, code, WORDS[locale].otherwise].join('\n\n') };
}
