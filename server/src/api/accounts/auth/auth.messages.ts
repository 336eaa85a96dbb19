import type { Email } from '#integrations/email-sender.js';
import type { Locale } from '#text/localized-text.js';

export function createSignInSms(locale: Locale, code: string): string {
  return {
    ar: `رمز الدخول إلى وصلت: ${code}. صالح 10 دقائق، لا تشاركه مع أحد.`,
    en: `Your Wislet code is ${code}. It works for 10 minutes. Don't share it.`,
  }[locale];
}

export function createPasswordResetEmail(locale: Locale, code: string): Omit<Email, 'to'> {
  return {
    ar: {
      subject: 'رمز تغيير كلمة السر في وصلت',
      text: `رمزك هو ${code}، وهو صالح 10 دقائق.\n\nإذا لم تطلب تغيير كلمة السر، تجاهل هذه الرسالة.`,
    },
    en: {
      subject: 'Your Wislet password reset code',
      text: `Your code is ${code}. It works for 10 minutes.\n\nIf you didn't ask to change your password, ignore this email.`,
    },
  }[locale];
}
