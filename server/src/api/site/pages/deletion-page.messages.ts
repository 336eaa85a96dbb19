import type { ErrorCode } from '#http/api-error.js';
import type { LocalizedText } from '#text/localized-text.js';

export const DELETION_TEXTS = {
  en: {
    title: 'Delete your Wislet account',
    effects: [
      'You are signed out at once, and the account cannot be restored.',
      'Your name, phone, email, addresses, measurements, wishlist, posts, photos and messages are erased within 30 days.',
      'Orders and invoices are kept, without your details.',
      'Unconfirmed orders are cancelled. A confirmed order still comes to your door.',
    ],
    recipient: "Your account's phone or email",
    sendCode: 'Send me a code',
    codeSent: 'If it belongs to an account, we sent a code to',
    code: '6-digit code',
    deleteAccount: 'Delete my account for good',
    startAgain: 'Ask for a new code',
    deletedTitle: 'Your account has been deleted',
    deletedMessage: 'Your personal data will be erased within 30 days.',
    missingTitle: 'No account uses this phone or email now',
    missingMessage:
      'If you have just asked to delete it, that worked. Otherwise, try your other phone or email.',
  },
  ar: {
    title: 'احذف حسابك في وصلت',
    effects: [
      'نسجّل خروجك فوراً، ولا يمكن استرجاع الحساب.',
      'نمحو خلال 30 يوماً اسمك وهاتفك وبريدك وعناوينك وقياساتك ومفضلتك ومنشوراتك وصورك ورسائلك.',
      'نحتفظ بالطلبات والفواتير، بلا بياناتك.',
      'نلغي الطلبات غير المؤكدة، أما المؤكدة فتصل إلى بابك.',
    ],
    recipient: 'هاتف حسابك أو بريده الإلكتروني',
    sendCode: 'أرسلوا لي الرمز',
    codeSent: 'إذا كان له حساب عندنا، فقد أرسلنا رمزاً إلى',
    code: 'الرمز (6 أرقام)',
    deleteAccount: 'احذف حسابي نهائياً',
    startAgain: 'اطلب رمزاً جديداً',
    deletedTitle: 'تم حذف حسابك',
    deletedMessage: 'نمحو بياناتك الشخصية خلال 30 يوماً.',
    missingTitle: 'لا حساب بهذا الهاتف أو البريد الآن',
    missingMessage: 'إن كنت طلبت حذفه للتوّ فقد تم الحذف. وإلا فجرّب هاتفك أو بريدك الآخر.',
  },
};

export const INVALID_RECIPIENT_TEXT: LocalizedText = {
  en: 'Enter a Lebanese mobile number or an email.',
  ar: 'اكتب رقم خلوي لبنانياً أو بريداً إلكترونياً.',
};

const LIMIT_TEXT: LocalizedText = {
  en: 'Too many codes were requested. Try again tomorrow, or contact us.',
  ar: 'طُلبت رموز كثيرة. حاول غداً، أو اتصل بنا.',
};

export const TEXTS_BY_ERROR_CODE: Partial<Record<ErrorCode, LocalizedText>> = {
  invalid_code: { en: 'That code is wrong, or no longer works.', ar: 'الرمز غير صحيح، أو لم يعد صالحاً.' },
  code_requested_too_soon: {
    en: 'A code was sent less than a minute ago. Use it if it is for deleting your account, or wait and ask again.',
    ar: 'أرسلنا رمزاً قبل أقل من دقيقة. استعمله إذا كان لحذف الحساب، أو انتظر واطلب رمزاً جديداً.',
  },
  code_limit_reached: LIMIT_TEXT,
  quota_reached: LIMIT_TEXT,
  sms_unavailable: {
    en: "We couldn't send the SMS. Try again later, or contact us.",
    ar: 'لم نتمكّن من إرسال الرسالة. حاول لاحقاً، أو اتصل بنا.',
  },
  forbidden: { en: "A staff account can't be deleted here.", ar: 'لا يمكن حذف حسابات فريق العمل من هنا.' },
};
