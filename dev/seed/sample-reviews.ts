import type { ReviewPayload } from '../../shared/payloads/community';

export interface SampleComment {
  by: string;
  text: string;
  replies?: SampleComment[];
  report?: { by: string; reason: string };
}

export interface SampleReview extends ReviewPayload {
  by: string;
  of: string;
  comments?: SampleComment[];
}

/** Invented opinions of the sample members. */
export const SAMPLE_REVIEWS: SampleReview[] = [
  {
    by: 'amber_hours',
    of: 'Shalimar',
    rating: 5,
    longevity: 5,
    sillage: 3,
    text: 'A flash of bergamot, then smoke and vanilla for the rest of the evening. My scarf still smells of it on Monday.',
    comments: [
      {
        by: 'praline',
        text: 'Is it very sweet? I can never tell from the notes.',
        replies: [
          { by: 'amber_hours', text: 'Less than you’d think. More embers than cake.' },
          { by: 'oud_and_ink', text: 'There is real leather under it. Give it an hour.' },
        ],
      },
      { by: 'peony_post', text: 'My grandmother wore this, and I finally understand why.' },
    ],
  },
  {
    by: 'oud_and_ink',
    of: 'Shalimar',
    rating: 4,
    longevity: 4,
    text: 'Too much powder for me to own, but the smoky base is a lesson in how it’s done.',
  },
  {
    by: 'amber_hours',
    of: 'Sauvage',
    rating: 2,
    sillage: 5,
    text: 'Bright pepper and a great deal of volume. Well made, but it enters the room before I do.',
    comments: [
      {
        by: 'saltwater',
        text: 'Cheap decants of this one, message me for prices!',
        report: { by: 'fig_leaf', reason: 'Advertising' },
      },
    ],
  },
  {
    by: 'oud_and_ink',
    of: 'Oud Wood',
    rating: 4,
    longevity: 2,
    sillage: 2,
    text: 'The polite way into oud: cardamom, dry wood, no barnyard. I only wish it stayed for dinner.',
    comments: [{ by: 'fig_leaf', text: 'That is exactly why it’s the only oud I can wear.' }],
  },
  {
    by: 'oud_and_ink',
    of: 'Aventus',
    rating: 3,
    text: 'Good pineapple, good birch smoke. I have simply met it in too many lifts.',
  },
  {
    by: 'praline',
    of: 'Baccarat Rouge 540',
    rating: 5,
    longevity: 5,
    sillage: 5,
    text: 'Burnt sugar made of air. I stop noticing it by noon, and then a stranger asks what it is.',
  },
  {
    by: 'saltwater',
    of: 'Wood Sage & Sea Salt',
    rating: 5,
    longevity: 2,
    sillage: 1,
    text: 'A cold beach and a clean jumper. It fades fast, so I get to put it on twice.',
  },
  {
    by: 'saltwater',
    of: 'Bleu de Chanel',
    rating: 4,
    text: 'Grapefruit with a little incense behind it. Right for almost any day.',
  },
  {
    by: 'fig_leaf',
    of: "Terre d'Hermès",
    rating: 5,
    longevity: 4,
    sillage: 3,
    text: 'Orange peel on wet stone. Ten years in, I still find something new in the vetiver.',
  },
  {
    by: 'peony_post',
    of: 'N°5',
    rating: 4,
    text: 'Fizzy, soapy and golden. It took me three tries, and now it feels like good posture.',
  },
];
