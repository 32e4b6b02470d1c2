import { defineMessages } from '@glowsmith/engine/i18n/messages';

export const guideMessages = defineMessages({
  progress: {
    en: 'Step %{step} of %{total}',
    es: 'Paso %{step} de %{total}',
    fr: 'Étape %{step} sur %{total}',
    pt: 'Passo %{step} de %{total}',
    ru: 'Шаг %{step} из %{total}',
    ar: 'الخطوة %{step} من %{total}',
  },
  addElement: {
    en: 'In Scene, tap + and add a shape or a picture.',
    es: 'En Escena, toca + y añade una forma o una imagen.',
    fr: 'Dans Scène, touchez + et ajoutez une forme ou une image.',
    pt: 'Em Cena, toque em + e adicione uma forma ou imagem.',
    ru: 'Во вкладке «Сцена» нажмите + и добавьте фигуру или картинку.',
    ar: 'في المشهد، انقر + وأضف شكلًا أو صورة.',
  },
  addBehavior: {
    en: 'Select it, then tap Add behavior.',
    es: 'Selecciónala y toca Añadir comportamiento.',
    fr: 'Sélectionnez-la, puis touchez Ajouter un comportement.',
    pt: 'Selecione-a e toque em Adicionar comportamento.',
    ru: 'Выберите её и нажмите «Добавить поведение».',
    ar: 'حدّده ثم انقر إضافة سلوك.',
  },
  addLogic: {
    en: 'Open Logic and add a block or a script.',
    es: 'Abre Lógica y añade un bloque o un script.',
    fr: 'Ouvrez Logique et ajoutez un bloc ou un script.',
    pt: 'Abra Lógica e adicione um bloco ou script.',
    ru: 'Откройте «Логику» и добавьте блок или скрипт.',
    ar: 'افتح المنطق وأضف كتلة أو برنامجًا نصيًا.',
  },
  play: {
    en: 'Press Play, at the top, to try your game.',
    es: 'Pulsa Jugar, arriba, para probar tu juego.',
    fr: 'Appuyez sur Jouer, en haut, pour essayer votre jeu.',
    pt: 'Toque em Jogar, no topo, para testar seu jogo.',
    ru: 'Нажмите «Играть» вверху, чтобы попробовать игру.',
    ar: 'اضغط تشغيل في الأعلى لتجربة لعبتك.',
  },
  skip: { en: 'Skip', es: 'Omitir', fr: 'Passer', pt: 'Pular', ru: 'Пропустить', ar: 'تخطٍّ' },
});
