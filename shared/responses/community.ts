import type { PostStatus, PostType, Shelf } from '../enums';
import type { ScentCode } from '../taste';
import type { OptionalTestResult } from './accounts';
import type { Brand, Perfume } from './perfumes';

export interface Author {
  id: string;
  nickname: string;
  avatarUrl: string | null;
}

export type Profile = Author &
  OptionalTestResult & {
    followerCount: number;
    followingCount: number;
    reviewCount: number;
    shelfCounts: Record<Shelf, number>;
    /** Whether the viewer follows this member. */
    followed: boolean;
  };

export interface SimilarUser extends Author {
  scentCode: ScentCode;
  /** Cosine of the centred scores plus Jaccard of the collections: -1 to 2. */
  similarity: number;
  sharedPerfumes: number;
}

export interface CollectionItem {
  perfumeId: string;
  shelf: Shelf;
  addedAt: string;
  perfume: Perfume;
}

/** A placeholder has no author and an empty text. A deleted account's post has only no author. */
interface Post {
  id: string;
  author: Author | null;
  text: string;
  status: PostStatus;
  createdAt: string;
}

export interface Review extends Post {
  perfumeId: string;
  perfume: Pick<Perfume, 'id' | 'name'> & { brand: Pick<Brand, 'id' | 'name'> };
  /** Null only in a placeholder. */
  rating: number | null;
  longevity: number | null;
  sillage: number | null;
  editedAt: string | null;
  commentCount: number;
}

export interface Comment extends Post {
  reviewId: string;
  parentId: string | null;
  replies: Comment[];
}

export interface Report {
  id: string;
  reason: string;
  reporter: Author | null;
  createdAt: string;
}

export interface ReportedPost extends Omit<Post, 'id'> {
  targetType: PostType;
  targetId: string;
  reviewId: string;
  perfumeName: string;
  reports: Report[];
}
