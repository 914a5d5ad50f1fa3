import { normalizeForSearch } from '@upwell/contract';
import sql, { join, type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../database/query.js';

const MAX_RESULTS = 3;
const MAX_CANDIDATES = 50;
const MAX_QUERY_TERMS = 12;
const MIN_SIMILARITY = 0.4;
const STEM_LENGTH = 5;

// English and Spanish words that say nothing about a text's subject.
const STOP_WORDS = new Set(
  `about all and any are but can could does for from get had has have how its just make more most
  not one our out should than that the their them then there they thing this too was were what when
  where which who why will with would you your como con cual cuando del deberiamos donde esta este
  hay las los mas nos nuestra nuestro para pero podemos por que quien son sus una uno`.split(/\s+/),
);

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

function extractTerms(text: string): Set<string> {
  const words = Array.from(wordSegmenter.segment(normalizeForSearch(text)))
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment)
    .filter(word => word.length > 1 && !/^[a-z]{2}$/.test(word) && !STOP_WORDS.has(word));
  return new Set(words.map(toStem));
}

/** Rough, but it gives "slows" and "slowing" the same stem. */
function toStem(word: string): string {
  return Array.from(word.replace(/(?<=.{3})(ings?|ed|es|e|s)$/, ''))
    .slice(0, STEM_LENGTH)
    .join('');
}

/** Cosine similarity, from 0 to 1. */
function measureSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter(term => second.has(term)).length;
  return sharedCount && sharedCount / Math.sqrt(first.size * second.size);
}

/**
 * The ids of the `candidates` most similar to `text`, best first. `candidates` selects `id` and a
 * normalized `search_text`. PostgreSQL shortlists by shared terms, and the shortlist is ranked here.
 */
export async function findSimilarIds(
  manager: EntityManager,
  text: string,
  candidates: Sql,
): Promise<string[]> {
  const terms = extractTerms(text);
  if (terms.size === 0) return [];
  const matches = [...terms]
    .slice(0, MAX_QUERY_TERMS)
    .map(term => sql`(strpos(search_text, ${term}) > 0)::int`);
  const shortlist = await queryRows<{ id: string; searchText: string }>(
    manager,
    sql`
      SELECT id, search_text AS "searchText" FROM (${candidates}) candidate
      ORDER BY ${join(matches, ' + ')} DESC, octet_length(search_text) LIMIT ${MAX_CANDIDATES}`,
  );
  return shortlist
    .map(({ id, searchText }) => ({
      id,
      similarity: measureSimilarity(terms, extractTerms(searchText)),
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_RESULTS)
    .map(({ id }) => id);
}
