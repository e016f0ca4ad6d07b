import type { Strings } from '@/i18n/pairs';

export const farewell = {
  title: ['Saying goodbye', 'Pamamaalam'],
  goodbye: ['Goodbye, {{name}}', 'Paalam, {{name}}'],
  goodbyeUnnamed: ['Goodbye, dear friend', 'Paalam, kaibigan'],
  condolence: [
    'We’re so sorry. Take your time; what you write is kept.',
    'Nakikiramay kami. Huwag magmadali; naka-save ang isinusulat mo.',
  ],
  example: [
    'What should be remembered? A few lines are enough.',
    'Ano ang gusto mong maalala sa kanya? Sapat na ang ilang linya.',
  ],
  promptsLabel: ['Not sure how to begin?', 'Hindi alam kung paano sisimulan?'],
  prompts: {
    met: ['We first met', 'Una kaming nagkita'],
    habit: ['Every day', 'Araw-araw'],
    loved: ['Happiest when', 'Pinakamasaya siya kapag'],
    missed: ['I’ll miss', 'Mami-miss ko'],
  },
  joins: [
    'The first story leads the memorial. Yours joins it as a remembrance, for everyone to read.',
    'Ang unang kuwento ang itatampok sa memorial. Isasama ang sa iyo bilang mensaheng mababasa ng lahat.',
  ],
  passedOn: ['Day of passing', 'Araw ng pagpanaw'],
  create: ['Create the memorial', 'Gawin ang memorial'],
  confirm: ['Confirm and send', 'Kumpirmahin at ipadala'],
  offline: [
    'No connection just now. Your words are safe on this device, so send them once you’re back online.',
    'Walang koneksyon ngayon. Ligtas sa device ang isinulat mo, kaya ipadala na lang pagbalik ng signal.',
  ],
  byCreator: [
    'You posted this dog, so your word is enough. The profile moves from the feed and the map to Alaala. You can undo it.',
    'Ikaw ang nag-post sa kanya, kaya sapat na ang salita mo. Ililipat siya sa Alaala mula sa feed at mapa. Puwede mo itong bawiin.',
  ],
  reported: ['Reported as passed away', 'Naiulat na pumanaw'],
  standing: [
    '{{confirmations}} of {{needed}} confirmed',
    '{{confirmations}} sa {{needed}} ang nagkumpirma',
  ],
  rule: [
    'It takes the tagger, or {{needed}} neighbours, to open a memorial.',
    'Kailangan ang nag-tag, o {{needed}} kapitbahay, para mabuksan ang memorial.',
  ],
  youConfirmed: ['Your report is counted.', 'Nabilang na ang ulat mo.'],
  addMine: ['I can confirm this', 'Makukumpirma ko ito'],
  thanks: ['Thank you for telling us', 'Salamat sa pagbabalita'],
  thanksBody: [
    'Your story is safe with us, and will be on the memorial when it opens.',
    'Nakatabi ang kuwento mo, at mababasa ito kapag nabuksan na ang memorial.',
  ],
  toProfile: ['Back to the profile', 'Bumalik sa profile'],
  meanwhile: [
    'The memorial opened while you were writing. You can still send your story.',
    'Nabuksan na ang memorial habang nagsusulat ka. Puwede mo pa ring ipadala ang kuwento mo.',
  ],
  ownerOnly: ['This is for the owner to say', 'Ang may-ari lang ang makapagsasabi'],
  ownerOnlyBody: [
    'If you know what happened, tell them through “I saw them” on the profile.',
    'Kung alam mo ang nangyari, ipaalam sa kanya gamit ang “Nakita ko siya” sa profile.',
  ],
  petFollows: [
    '{{name}} is now under “Your pets” in Alaala, and any reminders have stopped.',
    'Nasa “Mga alaga mo” na sa Alaala si {{name}}, at tumigil na ang mga paalala.',
  ],
  pet: [
    'This stays on your device. {{name}} moves to Alaala, under “Your pets”, and any reminders stop.',
    'Sa device mo lang ito. Ililipat si {{name}} sa Alaala, sa “Mga alaga mo”, at titigil ang mga paalala.',
  ],
} as const satisfies Strings;
