export const PRIVACY_SECTIONS = [
  {
    title: 'What we keep',
    icon: 'inventory-2',
    tone: 'blue',
    paragraphs: [
      'Your e-mail address, your subscription status, and what you put in your guide: your home, contacts, children, photos, pets and sitters.',
      'The links you make, what you and your sitters log, and network addresses to limit password and PIN guessing. We use all of it only to run Backsoon. We show no ads and sell nothing about you.',
    ],
  },
  {
    title: 'Who can see it',
    icon: 'visibility',
    tone: 'pink',
    paragraphs: [
      'Anyone who has one of your links, and its PIN if you set one, sees what you put on that link. Every link shows your emergency info. Links can be forwarded, so use a PIN with door codes.',
      'A sitter’s browser keeps a copy of the card for when there is no signal, without codes, the WiFi password or insurance. After you revoke a link, that copy stops showing when the browser next connects, or when the link would have ended (within a day for a permanent link). We can’t take back a screenshot or a printout.',
    ],
  },
  {
    title: 'How it is protected',
    icon: 'lock',
    tone: 'teal',
    paragraphs: [
      'Door codes, the WiFi password, insurance details and shared cards are encrypted in our database. Your password and PINs are never stored as you typed them. The copy of your guide on this phone is encrypted too.',
      'Backsoon is not end-to-end encrypted. Our server reads your guide to build the card, so the people who run it could read it too.',
    ],
  },
  {
    title: 'Other services',
    icon: 'swap-horiz',
    tone: 'purple',
    paragraphs: [
      'When the app crashes or a request fails, Google’s Firebase Crashlytics gets a report with your account’s ID and details of your phone, and nothing from your guide.',
      'The payment service handles your card details; we never see them. Our e-mails hold no medical details or door codes.',
    ],
  },
  {
    title: 'Your contacts and photos',
    icon: 'contacts',
    tone: 'orange',
    paragraphs: [
      'We read only the contact or photo that you pick. Photos are stored without their location.',
    ],
  },
  {
    title: 'Your choices',
    icon: 'tune',
    tone: 'green',
    paragraphs: [
      'You can export your data, revoke links or delete your account at any time, with or without a subscription. Deleting removes your guide, photos and history at once. Copies in backups last until those backups expire.',
    ],
  },
];

export const TERMS_SECTIONS = [
  {
    title: 'Not medical advice',
    icon: 'emergency',
    tone: 'pink',
    paragraphs: [
      'Backsoon repeats what you write. It doesn’t check it, work out doses or give medical advice. Dose warnings know only your own limits and the doses that someone logged.',
      'Nobody at Backsoon watches your sessions. In an emergency, call emergency services.',
    ],
  },
  {
    title: 'Your part',
    icon: 'person',
    tone: 'blue',
    paragraphs: [
      'You must be an adult, and a parent or guardian of the children in your guide or acting with their permission. Keep the guide correct, keep your password to yourself, and send links only to people you trust.',
      'Don’t use Backsoon to break the law or to reach another family’s information. We may close an account that does.',
    ],
  },
  {
    title: 'Your subscription',
    icon: 'autorenew',
    tone: 'green',
    paragraphs: [
      'It renews each month or year until you cancel it where you bought it, and refunds follow that seller’s rules. Deleting your account doesn’t cancel it.',
      'When it ends, your links keep working and you can still revoke them, but you can’t edit your guide or make new links until you renew.',
    ],
  },
  {
    title: 'What you write stays yours',
    icon: 'edit-note',
    tone: 'purple',
    paragraphs: [
      'You allow us to store it and show it to the people who open your links, and nothing more.',
    ],
  },
  {
    title: 'When things go wrong',
    icon: 'cloud-off',
    tone: 'orange',
    paragraphs: [
      'Phones, networks and servers can fail, and entries or alerts can arrive late. Tell your sitter about allergies in person, and keep a printed emergency sheet at home.',
      'Backsoon is provided as it is, as far as the law allows. These terms take away none of your rights as a consumer.',
    ],
  },
];

export const ABOUT_SECTIONS = [
  {
    title: 'Write it once',
    icon: 'edit-note',
    tone: 'blue',
    paragraphs: [
      'Allergies, routines, contacts and codes live in one guide that you keep current.',
    ],
  },
  {
    title: 'Send one link',
    icon: 'link',
    tone: 'pink',
    paragraphs: [
      'Your sitter opens it in any browser. You choose what it shows and how long it works.',
    ],
  },
  {
    title: 'See how it’s going',
    icon: 'timeline',
    tone: 'green',
    paragraphs: ['Meals, naps and medicine show up in Activity as your sitter logs them.'],
  },
];
