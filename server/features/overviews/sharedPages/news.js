import { TZDate } from '@date-fns/tz';
import { spellDate, t } from '@pelota/rules/language';
import { markup } from '../../../services/page.js';
import { screen, text } from './parts.js';

export const newsPage = {
  load: (read, id) => read(`/news/${id}`),
  draw: ({ title, body, imageUrl, publishedAt }, now) => ({
    title,
    description: body,
    image: imageUrl,
    body: screen({ title: t('News') }, [
      imageUrl && markup`<img class="picture" src="${imageUrl}" alt="">`,
      text('tag', 'brand', spellDate(new TZDate(publishedAt, now.timeZone), 'd MMM yyyy')),
      markup`<h2 class="title">${title}</h2>`,
      text('prose', 'bright', body),
    ]),
  }),
};
