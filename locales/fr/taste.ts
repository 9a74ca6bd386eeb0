import type { taste as english } from '../en/taste';

export const taste: typeof english = {
  test: {
    title: 'Test olfactif',
    progress: '{{number}} sur {{total}}',
    question: 'Question {{number}} sur {{total}}. {{prompt}}',
    option: '{{label}}. {{hint}}',
    chosenOption: '{{label}}. {{hint}}. Votre réponse',
    leave: 'Terminer plus tard',
    draftNotSaved:
      'Votre progression n’a pas pu être enregistrée. Terminez avant de fermer l’application.',
  },
  invitation: {
    title: 'Trouvez votre identité olfactive',
    message:
      'Connectez-vous pour répondre à seize questions et découvrir votre code, votre carte et douze parfums.',
  },
  finish: {
    title: 'Seize sur seize',
    sending: 'Nous assemblons vos réponses…',
    kept: 'Vos réponses restent sur ce téléphone jusqu’à leur envoi.',
    submit: 'Découvrir ma carte',
  },
  result: {
    title: 'Votre identité olfactive',
    perfumes: 'Voir mes {{total}} parfums',
    share: 'Partager',
    shareFailed: 'Votre carte n’a pas pu être partagée. Réessayez.',
    retake: 'Refaire le test',
    letters: 'Ce que disent vos lettres',
  },
  card: {
    score: '{{measure}} {{score}}/{{max}}',
    spokenScore: '{{pole}}\u00A0: {{measure}} {{score}} sur {{max}}.',
    spoken:
      '{{code}}, {{title}}. {{description}} {{scores}} Familles favorites\u00A0: {{families}}.',
  },
  questions: {
    drink: {
      prompt: 'Quelle boisson vous fait envie\u00A0?',
      A: { label: 'Une citronnade glacée', hint: 'Vive, acidulée, mentholée' },
      B: { label: 'Un thé aux épices', hint: 'Vapeur, cannelle et gingembre' },
    },
    walk: {
      prompt: 'Où iriez-vous vous promener\u00A0?',
      A: { label: 'Dans une prairie', hint: 'Des marguerites et un grand ciel' },
      B: { label: 'En pleine forêt', hint: 'Mousse, écorce et pénombre' },
    },
    home: {
      prompt: 'Chez vous, ça sent bon…',
      A: { label: 'Le linge propre', hint: 'Du coton qui sèche au vent' },
      B: { label: 'Le gâteau maison', hint: 'Beurre, sucre et vanille' },
    },
    saturday: {
      prompt: 'Votre samedi soir idéal\u00A0?',
      A: { label: 'Un bon livre', hint: 'Une lampe et rien de prévu' },
      B: { label: 'Une piste de danse', hint: 'Du son et tous les regards sur vous' },
    },
    view: {
      prompt: 'Quel paysage à votre réveil\u00A0?',
      A: { label: 'Des sommets enneigés', hint: 'Un air vif qui pique les joues' },
      B: { label: 'Les dunes du désert', hint: 'Soleil sur la peau, sable chaud' },
    },
    hour: {
      prompt: 'Quelle heure vous ressemble\u00A0?',
      A: { label: 'L’aube', hint: 'Une lumière pâle, un jour neuf' },
      B: { label: 'Minuit', hint: 'Un ciel noir plein de secrets' },
    },
    treat: {
      prompt: 'Votre petit plaisir préféré\u00A0?',
      A: { label: 'Un bain moussant', hint: 'Savon blanc et serviette douce' },
      B: { label: 'Une glace', hint: 'Fraise, caramel et vermicelles' },
    },
    outfit: {
      prompt: 'Que porteriez-vous à une fête\u00A0?',
      A: { label: 'Un pull gris tout doux', hint: 'Il se remarque de près' },
      B: { label: 'Une veste écarlate', hint: 'Elle se voit de loin' },
    },
    evening: {
      prompt: 'Où passeriez-vous une soirée libre\u00A0?',
      A: { label: 'Au bord de la mer', hint: 'Air salé et brise fraîche' },
      B: { label: 'Au coin du feu', hint: 'Des braises et les joues chaudes' },
    },
    seat: {
      prompt: 'Où feriez-vous la sieste\u00A0?',
      A: { label: 'Dans un hamac', hint: 'En apesanteur, au grand air' },
      B: { label: 'Dans un fauteuil en cuir', hint: 'Bois sombre et vieux livres' },
    },
    market: {
      prompt: 'Au marché, vous craquez pour…',
      A: { label: 'Les herbes fraîches', hint: 'Des feuilles tout juste rincées' },
      B: { label: 'Le miel et la confiture', hint: 'Du sucre doré, des fruits mûrs' },
    },
    light: {
      prompt: 'Pour éclairer la nuit, plutôt…',
      A: { label: 'Une simple bougie', hint: 'Une lueur pour vos proches' },
      B: { label: 'Un feu d’artifice', hint: 'Un spectacle pour toute la ville' },
    },
    weather: {
      prompt: 'Quel temps vous donne le sourire\u00A0?',
      A: { label: 'Une pluie de printemps', hint: 'Des gouttes sur l’herbe tendre' },
      B: { label: 'Un soleil d’automne', hint: 'De l’or sur les feuilles rousses' },
    },
    sound: {
      prompt: 'Quel son vous touche le plus\u00A0?',
      A: { label: 'Un chant d’oiseau', hint: 'Clair, vif et aérien' },
      B: { label: 'Un violoncelle', hint: 'Grave, lent et ample' },
    },
    memory: {
      prompt: 'Quel souvenir vous attendrit\u00A0?',
      A: { label: 'Un cahier neuf', hint: 'Papier lisse et crayons taillés' },
      B: { label: 'La fête foraine', hint: 'Barbe à papa et pommes d’amour' },
    },
    animal: {
      prompt: 'Si votre parfum était un animal…',
      A: { label: 'Un chat endormi', hint: 'Blotti tout contre vous' },
      B: { label: 'Un paon', hint: 'Né pour faire son entrée' },
    },
  },
  axes: {
    a: {
      measure: 'Chaleur',
      low: {
        pole: 'Frais',
        meaning: 'Vous aimez ce qui réveille\u00A0: les agrumes, l’eau, les feuilles vertes.',
      },
      high: {
        pole: 'Chaud',
        meaning:
          'W comme «\u00A0warm\u00A0». Vous aimez ce qui enveloppe\u00A0: les épices, l’ambre, le feu de bois.',
      },
    },
    b: {
      measure: 'Densité',
      low: { pole: 'Léger', meaning: 'Vous préférez les parfums aériens, qui ne pèsent jamais.' },
      high: {
        pole: 'Dense',
        meaning: 'Vous préférez les parfums profonds, qui se dévoilent au fil des heures.',
      },
    },
    c: {
      measure: 'Douceur',
      low: {
        pole: 'Clair',
        meaning: 'Il vous faut du net et du sec\u00A0: du savon, des herbes, pas de sucre.',
      },
      high: {
        pole: 'Sucré',
        meaning: 'Il vous faut de la gourmandise\u00A0: vanille, miel et fruits mûrs.',
      },
    },
    d: {
      measure: 'Audace',
      low: {
        pole: 'Discret',
        meaning:
          'Q comme «\u00A0quiet\u00A0». Vous vous parfumez pour vous, et pour qui s’approche.',
      },
      high: {
        pole: 'Affirmé',
        meaning:
          'B comme «\u00A0bold\u00A0». Vous vous parfumez pour qu’on vous remarque et qu’on s’en souvienne.',
      },
    },
  },
  identities: {
    FLCQ: {
      title: 'La Rosée du matin',
      description: 'La clarté, le calme, rien de trop.\nVous êtes le premier souffle du jour.',
    },
    FLCB: {
      title: 'Le Vent du large',
      description: 'Du sel, des agrumes et le grand ciel.\nVous entrez, et tout se réveille.',
    },
    FLSQ: {
      title: 'La Première Fleur',
      description: 'Des pétales dans l’air du matin.\nVotre charme ne hausse jamais le ton.',
    },
    FLSB: {
      title: 'La Bulle rose',
      description: 'Du fruit, de l’éclat et des bulles.\nLa fête commence à votre arrivée.',
    },
    FDCQ: {
      title: 'La Forêt de brume',
      description: 'Mousse, pluie et ombre verte.\nVotre silence en dit long.',
    },
    FDCB: {
      title: 'L’Orage du Nord',
      description: 'Air glacé, pins noirs et éclairs.\nVous faites la pluie et le beau temps.',
    },
    FDSQ: {
      title: 'Le Jardin de lune',
      description: 'Des fleurs qui ne s’ouvrent que la nuit.\nVos secrets se méritent.',
    },
    FDSB: {
      title: 'L’Orchidée sauvage',
      description: 'Une beauté luxuriante et indomptée.\nQui vous croise se souvient de vous.',
    },
    WLCQ: {
      title: 'Le Lin au soleil',
      description: 'La peau tiède, un dimanche sans hâte.\nPrès de vous, on se sent chez soi.',
    },
    WLCB: {
      title: 'Le Soleil du désert',
      description: 'Une chaleur sèche, un éclat de poivre.\nVous voyagez léger et rayonnez loin.',
    },
    WLSQ: {
      title: 'Le Nuage de vanille',
      description: 'Une douceur de lait et de cachemire.\nVous êtes un câlin qui dure.',
    },
    WLSB: {
      title: 'L’Heure dorée',
      description: 'Miel, pêche et soleil couchant.\nTout est plus beau dans votre lumière.',
    },
    WDCQ: {
      title: 'Le Salon de cèdre',
      description: 'Bois ciré et pages patinées.\nOn vous découvre comme un grand livre.',
    },
    WDCB: {
      title: 'Le Cuir de minuit',
      description: 'Fumée, épices et route ouverte.\nVous ne demandez jamais la permission.',
    },
    WDSQ: {
      title: 'La Braise de velours',
      description: 'Une chaleur riche, à fleur de peau.\nOn s’approche de vous, et on reste.',
    },
    WDSB: {
      title: 'La Flamme pourpre',
      description: 'Ambre, sucre brun et aucun regret.\nVous partez, votre sillage reste.',
    },
  },
};
