import { createTranslator } from '@glowsmith/engine/i18n/createTranslator';
import { defineMessages, isRightToLeft, type Language } from '@glowsmith/engine/i18n/messages';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@glowsmith/engine/store/accountRules';

import type { MailContent } from '../shared/services/mail.service';

const messages = defineMessages({
  subject: {
    en: 'Your Glowsmith code: %{code}',
    es: 'Tu código de Glowsmith: %{code}',
    fr: 'Votre code Glowsmith : %{code}',
    pt: 'Seu código do Glowsmith: %{code}',
    ru: 'Ваш код Glowsmith: %{code}',
    ar: 'رمزك في Glowsmith: %{code}',
  },
  instruction: {
    en: 'Enter this code in Glowsmith to sign in.',
    es: 'Introduce este código en Glowsmith para iniciar sesión.',
    fr: 'Saisissez ce code dans Glowsmith pour vous connecter.',
    pt: 'Digite este código no Glowsmith para entrar.',
    ru: 'Введите этот код в Glowsmith, чтобы войти.',
    ar: 'أدخل هذا الرمز في Glowsmith لتسجيل الدخول.',
  },
  notice: {
    en: 'It works once and expires in %{minutes} minutes. If you didn’t ask for it, ignore this email.',
    es: 'Sirve una sola vez y caduca en %{minutes} minutos. Si no lo pediste, ignora este correo.',
    fr: 'Il ne sert qu’une fois et expire dans %{minutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
    pt: 'Ele funciona uma única vez e expira em %{minutes} minutos. Se você não o pediu, ignore este e-mail.',
    ru: 'Код одноразовый и действует %{minutes} минут. Если вы его не запрашивали, проигнорируйте это письмо.',
    ar: 'يُستخدم الرمز مرة واحدة وتنتهي صلاحيته بعد %{minutes} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.',
  },
});

export function composeSignInEmail(code: string, language: Language): MailContent {
  const translate = createTranslator(messages, language);
  const instruction = translate('instruction');
  const notice = translate('notice', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES });
  return {
    subject: translate('subject', { code }),
    text: `${instruction}\n\n${code}\n\n${notice}\n`,
    html: `<div lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}"
  style="max-width:420px;margin:auto;padding:32px;border-radius:16px;background:#07131c;color:#e6f7fb;font:16px/1.5 sans-serif;text-align:center">
  <p style="font-size:20px;font-weight:bold;letter-spacing:3px">GLOWSMITH</p>
  <p>${instruction}</p>
  <p dir="ltr" style="color:#22e4ff;font:bold 36px monospace;letter-spacing:8px">${code}</p>
  <p style="color:#a5bfca;font-size:14px">${notice}</p>
</div>`,
  };
}
