import { defineMessages } from '../../i18n/messages';

export const javaMessages = defineMessages({
  unhandledException: {
    en: "'%{type}' must be caught, or declared with 'throws'",
    es: "'%{type}' debe capturarse o declararse con 'throws'",
    fr: "'%{type}' doit être interceptée ou déclarée avec 'throws'",
    pt: "'%{type}' deve ser capturada ou declarada com 'throws'",
    ru: "'%{type}' нужно перехватить или объявить в 'throws'",
    ar: "يجب التقاط '%{type}' أو التصريح به عبر 'throws'",
  },
  capturedVariableChanges: {
    en: "'%{name}' changes, so a lambda or an inner class cannot use it",
    es: "'%{name}' cambia, así que una lambda o una clase interna no puede usarla",
    fr: "'%{name}' change, donc une lambda ou une classe interne ne peut pas l’utiliser",
    pt: "'%{name}' muda, por isso uma lambda ou classe interna não pode usá-la",
    ru: "'%{name}' изменяется, поэтому недоступна в лямбде или внутреннем классе",
    ar: "قيمة '%{name}' تتغير، لذا لا يمكن استخدامها في lambda أو صنف داخلي",
  },
  stringIdentity: {
    en: "Glowsmith does not support '==' between these strings. Use equals()",
    es: "Glowsmith no admite '==' entre estas cadenas. Usa equals()",
    fr: "Glowsmith ne prend pas en charge '==' entre ces chaînes. Utilisez equals()",
    pt: "O Glowsmith não aceita '==' entre estas strings. Use equals()",
    ru: "Glowsmith не поддерживает '==' для этих строк. Используйте equals()",
    ar: "لا يدعم Glowsmith استخدام '==' بين هذين النصين. استخدم equals()",
  },
  incompleteSwitch: {
    en: 'This switch must give a value in every case',
    es: 'Este switch debe dar un valor en todos los casos',
    fr: 'Ce switch doit donner une valeur dans tous les cas',
    pt: 'Este switch deve dar um valor em todos os casos',
    ru: 'Этот switch должен давать значение во всех случаях',
    ar: 'يجب أن يعطي switch هذا قيمة في كل الحالات',
  },
  primitiveTypeArgument: {
    en: 'A type argument must be a class, such as Integer for int',
    es: 'Un argumento de tipo debe ser una clase, como Integer para int',
    fr: 'Un argument de type doit être une classe, comme Integer pour int',
    pt: 'Um argumento de tipo deve ser uma classe, como Integer para int',
    ru: 'Аргумент типа должен быть классом, например Integer вместо int',
    ar: 'يجب أن يكون وسيط النوع صنفًا، مثل Integer بدلًا من int',
  },
  incompatibleOverride: {
    en: "'%{name}' does not fit the method that it overrides",
    es: "'%{name}' no encaja con el método que sobrescribe",
    fr: "'%{name}' ne correspond pas à la méthode redéfinie",
    pt: "'%{name}' não combina com o método que sobrescreve",
    ru: "'%{name}' не соответствует переопределяемому методу",
    ar: "لا تتوافق '%{name}' مع الدالة التي تتجاوزها",
  },
});
