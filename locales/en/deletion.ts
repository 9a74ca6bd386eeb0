export const deletion = {
  title: 'Delete account',
  intro: 'This can’t be undone. Here is exactly what happens.',
  erasedNow: 'Erased right now',
  erasedBy: 'Erased by {{date}}',
  personal: 'Your email, nickname and photo, your scent code, {{shelved}} and {{follows}}.',
  postsNow: 'Also {{reviews}} and {{comments}}.',
  postsLater: '{{reviews}} and {{comments}}. Until then they show “$t(common.deletedUser)”.',
  learned: 'What our recommendations learned from your taste.',
  shelved_one: '{{count, number}} shelved perfume',
  shelved_other: '{{count, number}} shelved perfumes',
  follows_one: '{{count, number}} follow',
  follows_other: '{{count, number}} follows',
  reviews_one: '{{count, number}} review',
  reviews_other: '{{count, number}} reviews',
  comments_one: '{{count, number}} comment',
  comments_other: '{{count, number}} comments',
  erasePostsNow: 'Erase my posts now too',
  download: 'Download my data first',
  typeToConfirm: 'Type <word/> to confirm',
  submit: 'Delete my account',
  checking: {
    title: 'Was your account deleted?',
    message:
      'You asked to delete your account, and the answer didn’t reach this phone. We’re finding out.',
  },
  notDeleted: {
    title: 'Nothing was deleted',
    message: 'Your request didn’t go through. You can try again, or keep your account.',
    keep: 'Keep my account',
  },
  signedOut: {
    title: 'You had been signed out',
    message:
      'So this request deleted nothing. Unless you’ve already deleted your account elsewhere, sign in and try again.',
  },
  receipt: {
    pending: {
      title: 'Deletion is under way',
      message:
        'Your request is recorded for good, and we’ll finish it by ourselves. This phone is already cleared.',
    },
    erased: {
      title: 'Your account is deleted',
      message: 'Your personal data is erased, from Scentiform and from this phone.',
    },
    purged: {
      title: 'Your account is deleted',
      message: 'All your data and posts are erased, from Scentiform and from this phone.',
    },
    rest: 'Whatever remains, such as posts that show “$t(common.deletedUser)”.',
    heading: 'Your receipt',
    keepLink: 'Keep this link to check on the deletion at any time.',
    open: 'Check on the deletion',
  },
};
