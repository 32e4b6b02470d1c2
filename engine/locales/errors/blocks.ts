import { defineMessages } from '../../i18n/messages';

export const blocksErrorMessages = defineMessages({
  'blocks.nameEmpty': {
    en: 'Enter a name.',
    es: 'Escribe un nombre.',
    fr: 'Saisissez un nom.',
    pt: 'Digite um nome.',
    ru: 'Введите имя.',
    ar: 'أدخل اسمًا.',
  },
  'blocks.nameTaken': {
    en: 'The name “%{name}” is already in use. Choose another.',
    es: 'El nombre «%{name}» ya está en uso. Elige otro.',
    fr: 'Le nom « %{name} » est déjà utilisé. Choisissez-en un autre.',
    pt: 'O nome “%{name}” já está em uso. Escolha outro.',
    ru: 'Имя «%{name}» уже занято. Выберите другое.',
    ar: 'الاسم "%{name}" مستخدم. اختر اسمًا آخر.',
  },
  'blocks.indexOutOfRange': {
    en: 'The list has no item %{index}. Its length is %{length}, and the first item is 0.',
    es: 'La lista no tiene el elemento %{index}. Su longitud es %{length} y el primero es el 0.',
    fr: 'La liste n’a pas d’élément %{index}. Sa longueur est %{length} et le premier est le 0.',
    pt: 'A lista não tem o item %{index}. O tamanho é %{length} e o primeiro item é o 0.',
    ru: 'В списке нет элемента %{index}. Его длина — %{length}, а первый элемент — 0.',
    ar: 'لا يوجد في القائمة عنصر %{index}. طولها %{length} وأول عنصر رقمه 0.',
  },
  'blocks.listTooLong': {
    en: 'A list can hold at most %{max} items.',
    es: 'Una lista admite como máximo %{max} elementos.',
    fr: 'Une liste contient au plus %{max} éléments.',
    pt: 'Uma lista comporta no máximo %{max} itens.',
    ru: 'В списке может быть не больше %{max} элементов.',
    ar: 'تتسع القائمة لـ %{max} عنصر على الأكثر.',
  },
  'blocks.hasErrors': {
    en: 'Fix the marked blocks first.',
    es: 'Corrige primero los bloques marcados.',
    fr: 'Corrigez d’abord les blocs signalés.',
    pt: 'Corrija primeiro os blocos marcados.',
    ru: 'Сначала исправьте отмеченные блоки.',
    ar: 'أصلح الكتل المعلَّمة أولًا.',
  },
  'blocks.otherLanguage': {
    en: 'This project already has code in another language.',
    es: 'Este proyecto ya tiene código en otro lenguaje.',
    fr: 'Ce projet contient déjà du code dans un autre langage.',
    pt: 'Este projeto já tem código em outra linguagem.',
    ru: 'В этом проекте уже есть код на другом языке.',
    ar: 'في هذا المشروع شيفرة بلغة أخرى.',
  },
});
