import type { Language } from '../../http/schemas.js';
import { CODE_LIFETIME_MINUTES } from './sign-in-code-repository.js';

interface Translation {
  formatSubject: (code: string) => string;
  heading: string;
  instruction: string;
  warning: string;
  disclaimer: string;
}

export const SIGN_IN_EMAIL_TRANSLATIONS: Record<Language, Translation> = {
  en: {
    formatSubject: (code) => `${code} is your Fogline code`,
    heading: 'Your sign-in code',
    instruction: `Enter this code in the Fogline app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    warning:
      'Don’t share this code with anyone. If you didn’t ask for it, you can ignore this email.',
    disclaimer:
      'Fogline is independent. It is not affiliated with the City and County of San Francisco or the official SF311 app.',
  },
  es: {
    formatSubject: (code) => `${code} es tu código de Fogline`,
    heading: 'Tu código de acceso',
    instruction: `Escribe este código en la app Fogline. Sirve una sola vez y vence en ${CODE_LIFETIME_MINUTES} minutos.`,
    warning: 'No compartas este código con nadie. Si no lo pediste, puedes ignorar este correo.',
    disclaimer:
      'Fogline es independiente. No está afiliada a la Ciudad y el Condado de San Francisco ni a la app oficial SF311.',
  },
  'zh-Hant': {
    formatSubject: (code) => `${code} 是您的 Fogline 驗證碼`,
    heading: '您的登入驗證碼',
    instruction: `請在 Fogline 應用程式中輸入此驗證碼。驗證碼只能使用一次，${CODE_LIFETIME_MINUTES} 分鐘內有效。`,
    warning: '請勿將驗證碼告訴任何人。如果您沒有索取驗證碼，請忽略這封郵件。',
    disclaimer: 'Fogline 是獨立的應用程式，與三藩市政府及官方 SF311 應用程式均無關聯。',
  },
  fil: {
    formatSubject: (code) => `${code} ang iyong Fogline code`,
    heading: 'Ang iyong sign-in code',
    instruction: `Ilagay ang code na ito sa Fogline app. Isang beses lang ito magagamit, sa loob ng ${CODE_LIFETIME_MINUTES} minuto.`,
    warning:
      'Huwag ibahagi ang code na ito kahit kanino. Kung hindi mo ito hiniling, puwede mong balewalain ang email na ito.',
    disclaimer:
      'Independiyente ang Fogline. Hindi ito kaanib ng Lungsod at County ng San Francisco o ng opisyal na SF311 app.',
  },
};
