import { LIMITS } from '@pelota/rules/limits';
import { NEWS } from '../../../db/editions.js';
import { ANYONE, STAFF } from '../../../http/access.js';
import { FOLLOWING } from '../../../http/allowances.js';
import { BODY_LIMIT } from '../../../http/input.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields } from '../../../http/staleCheck.js';
import { erasureOfText, erasuresSeen } from '../names/erasureCheck.js';
import { IMAGE_TYPES, readImage } from './images.js';
import {
  changeNews,
  deleteNews,
  getNews,
  listNews,
  lockNews,
  publishNews,
  setImage,
} from './news.js';

const words = { title: s.text(LIMITS.newsTitle), body: s.text(LIMITS.newsBody) };
const image = { ...s.string, contentEncoding: 'base64' };
// An image is removed by setting its address to null. Any other is ignored, as in an item sent back whole.
const imageUrl = s.maybeString;
const LIMIT_WITH_IMAGE = BODY_LIMIT + Math.ceil(LIMITS.imageBytes / 3) * 4;
const newsSchema = s.object({
  id: s.string,
  ...words,
  imageUrl: s.maybeString,
  publishedAt: s.string,
});

export default [
  {
    route: 'GET /news',
    summary: 'The news, newest first',
    access: ANYONE,
    cached: NEWS,
    query: s.paged(),
    reply: s.list(newsSchema),
    handler: call => listNews(call, call.query.cursor),
  },
  {
    route: 'GET /news/:id',
    summary: 'One news item',
    access: ANYONE,
    cached: NEWS,
    reply: newsSchema,
    handler: call => getNews(call, call.params.id),
  },
  {
    route: 'GET /news/images/:id',
    summary: "A news item's image",
    access: ANYONE,
    allowance: FOLLOWING,
    produces: 'image/*',
    async handler({ db, params, reply }) {
      const { type, bytes } = await readImage(db, params.id);
      reply.type(type).headers({
        // not-a-message
        'cache-control': 'public, max-age=31536000, immutable',
        'cross-origin-resource-policy': 'cross-origin',
      });
      return bytes;
    },
  },
  {
    route: 'POST /staff/news',
    summary: 'Publish a news item',
    access: STAFF,
    audited: true,
    publishes: [NEWS],
    body: s.object(words, { publishedAt: s.instant, image }),
    bodyLimit: LIMIT_WITH_IMAGE,
    status: 201,
    reply: newsSchema,
    handler: call => publishNews(call, call.body),
  },
  {
    route: 'PATCH /staff/news/:id',
    summary: 'Change a news item',
    access: STAFF,
    audited: true,
    publishes: [NEWS],
    body: s.object(
      {},
      { ...words, image, imageUrl, was: asSeen({ ...words, imageUrl, ...erasuresSeen }) },
    ),
    bodyLimit: LIMIT_WITH_IMAGE,
    staleCheck: {
      lock: call => lockNews(call, call.params.id),
      compare: [
        erasureOfText(Object.keys(words), item => item.mentions),
        editedFields({ ...words, imageUrl }),
      ],
    },
    reply: newsSchema,
    handler: call => changeNews(call, call.params.id, call.body),
  },
  {
    route: 'PUT /staff/news/:id/image',
    summary: "Set a news item's image",
    access: STAFF,
    audited: true,
    publishes: [NEWS],
    consumes: IMAGE_TYPES,
    bodyLimit: LIMITS.imageBytes,
    reply: newsSchema,
    handler: call => setImage(call, call.params.id, call.body),
  },
  {
    route: 'DELETE /staff/news/:id',
    summary: 'Delete a news item',
    access: STAFF,
    audited: true,
    publishes: [NEWS],
    reply: s.done,
    handler: ({ db, params }) => deleteNews(db, params.id),
  },
];
