export async function postReview(member, perfumeId, fields = {}) {
  const review = { perfumeId, rating: 4, text: 'Lovely from start to finish.', ...fields };
  return (await member.post('/reviews').send(review).expect(201)).body;
}

export async function postComment(member, review, fields = {}) {
  const comment = { reviewId: review.id, text: 'I agree.', ...fields };
  return (await member.post('/comments').send(comment).expect(201)).body;
}

export const targetOf = post => ({
  targetType: post.reviewId ? 'comment' : 'review',
  targetId: post.id,
});

export const reportPost = (member, post, reason = 'Spam') =>
  member.post('/reports').send({ ...targetOf(post), reason });

export const moderate = (moderator, action: 'hide' | 'restore', post) =>
  moderator.post(`/admin/reports/${action}`).send(targetOf(post)).expect(204);

export const itemsAt = async (visitor, path) => (await visitor.get(path).expect(200)).body.items;

export async function ratingOf(visitor, perfumeId) {
  const { ratingAvg, ratingCount } = (await visitor.get(`/perfumes/${perfumeId}`).expect(200)).body;
  return [ratingAvg, ratingCount];
}
