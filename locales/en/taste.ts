export const taste = {
  test: {
    title: 'Taste test',
    progress: '{{number}} of {{total}}',
    question: 'Question {{number}} of {{total}}. {{prompt}}',
    option: '{{label}}. {{hint}}',
    chosenOption: '{{label}}. {{hint}}. Your answer',
    leave: 'Finish later',
    draftNotSaved: 'Your progress couldn’t be saved. Finish before you close the app.',
  },
  invitation: {
    title: 'Find your scent identity',
    message:
      'Sign in to answer sixteen quick questions, and get your code, your card and twelve perfumes.',
  },
  finish: {
    title: 'That’s all sixteen',
    sending: 'Blending your answers…',
    kept: 'Your answers are kept on this phone until you send them.',
    submit: 'Reveal my card',
  },
  result: {
    title: 'Your scent identity',
    perfumes: 'See my {{total}} perfumes',
    share: 'Share card',
    shareFailed: 'Your card couldn’t be shared. Try again.',
    retake: 'Retake test',
    letters: 'What your letters mean',
  },
  card: {
    score: '{{measure}} {{score}}/{{max}}',
    spokenScore: '{{pole}}: {{measure}} {{score}} out of {{max}}.',
    spoken: '{{code}}, {{title}}. {{description}} {{scores}} Top families: {{families}}.',
  },
  questions: {
    drink: {
      prompt: 'Which drink would you reach for?',
      A: { label: 'Iced lemonade', hint: 'Cold, sharp and minty' },
      B: { label: 'Spiced tea', hint: 'Steam, cinnamon and ginger' },
    },
    walk: {
      prompt: 'Where would you go for a long walk?',
      A: { label: 'An open meadow', hint: 'Daisies under a wide sky' },
      B: { label: 'An old forest', hint: 'Moss, bark and deep shade' },
    },
    home: {
      prompt: 'Which smell makes you feel at home?',
      A: { label: 'Fresh laundry', hint: 'Cotton drying in the wind' },
      B: { label: 'A homemade cake', hint: 'Butter, sugar and vanilla' },
    },
    saturday: {
      prompt: 'What is your ideal Saturday night?',
      A: { label: 'A good book', hint: 'One lamp and nowhere to be' },
      B: { label: 'A dance floor', hint: 'Loud music and all eyes on you' },
    },
    view: {
      prompt: 'Which view would you wake up to?',
      A: { label: 'Snowy peaks', hint: 'Air so crisp that it tingles' },
      B: { label: 'Desert dunes', hint: 'Sun on your skin, sand at your feet' },
    },
    hour: {
      prompt: 'Which hour feels most like you?',
      A: { label: 'Sunrise', hint: 'Pale light and a new start' },
      B: { label: 'Midnight', hint: 'A dark sky full of secrets' },
    },
    treat: {
      prompt: 'How would you treat yourself?',
      A: { label: 'A bubble bath', hint: 'White soap and a soft towel' },
      B: { label: 'An ice cream', hint: 'Strawberry, caramel, sprinkles' },
    },
    outfit: {
      prompt: 'What would you wear to a party?',
      A: { label: 'A soft grey jumper', hint: 'Lovely when seen up close' },
      B: { label: 'A scarlet jacket', hint: 'Seen from across the room' },
    },
    evening: {
      prompt: 'Where would you spend an evening?',
      A: { label: 'By the sea', hint: 'Salt air and a cool breeze' },
      B: { label: 'By the fire', hint: 'Glowing wood and warm cheeks' },
    },
    seat: {
      prompt: 'Where would you rather doze off?',
      A: { label: 'In a hammock', hint: 'Weightless in the open air' },
      B: { label: 'In a leather armchair', hint: 'Dark wood and old books' },
    },
    market: {
      prompt: 'What tempts you at the market?',
      A: { label: 'Fresh herbs', hint: 'Green leaves, just rinsed' },
      B: { label: 'Honey and jam', hint: 'Golden, sticky and ripe' },
    },
    light: {
      prompt: 'How would you light up the night?',
      A: { label: 'A single candle', hint: 'A glow for whoever is near' },
      B: { label: 'Fireworks', hint: 'A show for the whole town' },
    },
    weather: {
      prompt: 'Which weather lifts your mood?',
      A: { label: 'Spring rain', hint: 'Cool drops on new grass' },
      B: { label: 'Autumn sun', hint: 'Golden light on fallen leaves' },
    },
    sound: {
      prompt: 'Which sound moves you more?',
      A: { label: 'Birdsong', hint: 'High, bright and airy' },
      B: { label: 'A cello', hint: 'Low, slow and rich' },
    },
    memory: {
      prompt: 'Which memory makes you smile?',
      A: { label: 'A new notebook', hint: 'Crisp paper and sharp pencils' },
      B: { label: 'The funfair', hint: 'Candyfloss and toffee apples' },
    },
    animal: {
      prompt: 'If your perfume were an animal…',
      A: { label: 'A sleeping cat', hint: 'Curled up close, just for you' },
      B: { label: 'A peacock', hint: 'Here to make an entrance' },
    },
  },
  axes: {
    a: {
      measure: 'Warmth',
      low: {
        pole: 'Fresh',
        meaning: 'You like air that wakes you up: citrus, water and green leaves.',
      },
      high: { pole: 'Warm', meaning: 'You like to be wrapped up: spice, amber and glowing wood.' },
    },
    b: {
      measure: 'Depth',
      low: { pole: 'Light', meaning: 'You prefer sheer scents that float and never weigh on you.' },
      high: { pole: 'Deep', meaning: 'You prefer dark, layered scents that unfold over hours.' },
    },
    c: {
      measure: 'Sweetness',
      low: { pole: 'Clean', meaning: 'You want it crisp and dry: soap, herbs and no sugar.' },
      high: {
        pole: 'Sweet',
        meaning: 'You want it good enough to eat: vanilla, honey and ripe fruit.',
      },
    },
    d: {
      measure: 'Boldness',
      low: {
        pole: 'Quiet',
        meaning: 'You wear perfume for yourself, and for those who come close.',
      },
      high: { pole: 'Bold', meaning: 'You wear perfume to be noticed, and to be remembered.' },
    },
  },
  // SVG text does not wrap, so a description is written as the two lines of its card.
  identities: {
    FLCQ: {
      title: 'The Morning Dew',
      description: 'Clear, calm and never trying too hard.\nYou are the first breath of the day.',
    },
    FLCB: {
      title: 'The Coastal Wind',
      description: 'All salt, citrus and open sky.\nRooms wake up when you walk in.',
    },
    FLSQ: {
      title: 'The First Blossom',
      description: 'Soft petals on a cool morning.\nYour charm never raises its voice.',
    },
    FLSB: {
      title: 'The Pink Fizz',
      description: 'Juicy, bright and full of bubbles.\nThe party starts when you arrive.',
    },
    FDCQ: {
      title: 'The Misty Forest',
      description: 'Moss, rain and cool green shade.\nYour still waters run deep.',
    },
    FDCB: {
      title: 'The Northern Storm',
      description: 'Cold air, dark pines and lightning.\nYou change the weather in a room.',
    },
    FDSQ: {
      title: 'The Moonlit Garden',
      description: 'Flowers that open only after dark.\nYou save your best for the few.',
    },
    FDSB: {
      title: 'The Wild Orchid',
      description: 'Lush, vivid and a little untamed.\nNobody forgets meeting you.',
    },
    WLCQ: {
      title: 'The Sunlit Linen',
      description: 'Warm skin and a slow Sunday.\nBeing near you feels like home.',
    },
    WLCB: {
      title: 'The Desert Sun',
      description: 'Dry heat with a spark of pepper.\nYou travel light and shine far.',
    },
    WLSQ: {
      title: 'The Vanilla Cloud',
      description: 'Soft, milky and light as cashmere.\nYou are a hug that lingers.',
    },
    WLSB: {
      title: 'The Golden Hour',
      description: 'Honey, peaches and late sunshine.\nEveryone looks better in your light.',
    },
    WDCQ: {
      title: 'The Cedar Library',
      description: 'Polished wood and well-loved pages.\nYou are worth reading slowly.',
    },
    WDCB: {
      title: 'The Midnight Leather',
      description: 'Smoke, spice and an open road.\nYou never ask for permission.',
    },
    WDSQ: {
      title: 'The Velvet Ember',
      description: 'Rich, warm and worn close to the skin.\nPeople lean in, and then they stay.',
    },
    WDSB: {
      title: 'The Crimson Flame',
      description: 'Amber, dark sugar and no apologies.\nYou stay in the air long after you leave.',
    },
  },
};
