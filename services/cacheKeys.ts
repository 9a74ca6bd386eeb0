import type { Language, ReportQueue, Shelf } from '../shared/enums';
import type { LookupQuery, PerfumeFilter } from '../shared/payloads/search';

/** A key's first word names its kind, and `all` matches every key of that kind. */
export const CACHE_KEYS = {
  account: ['account'],
  deletionPreview: ['deletionPreview'],
  deletionStatus: (receiptKey: string) => ['deletionStatus', receiptKey],
  banners: ['banners'],
  trending: ['trending'],
  recommendations: {
    all: ['recommendations'],
    in: (language: Language) => ['recommendations', language],
  },
  search: {
    all: ['search'],
    by: (filter: PerfumeFilter) => ['search', filter],
  },
  brands: (lookup: LookupQuery) => ['brands', lookup],
  notes: (lookup: LookupQuery) => ['notes', lookup],
  perfume: {
    all: ['perfume'],
    detail: (id: string) => ['perfume', id],
  },
  similarPerfumes: (id: string) => ['similarPerfumes', id],
  reviews: {
    all: ['reviews'],
    detail: (id: string) => ['reviews', 'detail', id],
    ofPerfume: (perfumeId: string) => ['reviews', 'ofPerfume', perfumeId],
    ofUser: (userId: string) => ['reviews', 'ofUser', userId],
  },
  comments: {
    all: ['comments'],
    ofReview: (reviewId: string) => ['comments', reviewId],
  },
  profile: {
    all: ['profile'],
    detail: (userId: string) => ['profile', userId],
  },
  collection: {
    all: ['collection'],
    shelf: (userId: string, shelf: Shelf) => ['collection', userId, shelf],
  },
  similarUsers: ['similarUsers'],
  adminReports: {
    all: ['adminReports'],
    in: (queue: ReportQueue) => ['adminReports', queue],
  },
  adminBanners: ['adminBanners'],
} as const;
