import type { Email } from '#integrations/email-sender.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import type { CodePurpose } from './verification-codes.service.js';

const EMAIL_SUBJECTS: Record<CodePurpose, LocalizedText> = {
  sign_in: { en: 'Your Wislet password reset code', ar: 'رمز تغيير كلمة السر في وصلت' },
  email_change: { en: 'Your code to add this email to Wislet', ar: 'رمز إضافة هذا البريد إلى وصلت' },
  deletion: { en: 'Your code to delete your Wislet account', ar: 'رمز حذف حسابك في وصلت' },
};

export function createCodeSms(purpose: CodePurpose, locale: Locale, code: string): string {
  const texts =
    purpose === 'deletion'
      ? {
          ar: `رمز حذف حسابك في وصلت: ${code}. صالح 10 دقائق، لا تشاركه مع أحد.`,
          en: `Your code to delete your Wislet account is ${code}. It works for 10 minutes. Don't share it.`,
        }
      : {
          ar: `رمز الدخول إلى وصلت: ${code}. صالح 10 دقائق، لا تشاركه مع أحد.`,
          en: `Your Wislet code is ${code}. It works for 10 minutes. Don't share it.`,
        };
  return texts[locale];
}

export function createCodeEmail(purpose: CodePurpose, locale: Locale, code: string): Omit<Email, 'to'> {
  const texts = {
    ar: `رمزك هو ${code}، وهو صالح 10 دقائق.\n\nإذا لم تطلبه، تجاهل هذه الرسالة.`,
    en: `Your code is ${code}. It works for 10 minutes.\n\nIf you didn't ask for it, ignore this email.`,
  };
  return { subject: EMAIL_SUBJECTS[purpose][locale], text: texts[locale] };
}

export function createEmailChangeNotice(locale: Locale): Omit<Email, 'to'> {
  const notices = {
    ar: {
      subject: 'تغيّر بريد حسابك في وصلت',
      text: 'صار حسابك في وصلت يستخدم بريداً آخر.\n\nإن لم تكن أنت من غيّره، تواصل معنا فوراً.',
    },
    en: {
      subject: 'The email of your Wislet account has changed',
      text: "Your Wislet account now uses another email.\n\nIf you didn't change it, contact us at once.",
    },
  };
  return notices[locale];
}
