import { deduplicateBy } from "./collections";
import type { Rating, TitleSummary } from "./title";

export type RatedTitle = { title: TitleSummary; rating: Rating };

const MAX_RANKED_COUNT = 60;

// Bayesian prior: each title counts as having these additional votes at this score.
const PRIOR_VOTE_COUNT = 1000;
const PRIOR_SCORE = 6.5;

const getWeightedScore = ({ value, voteCount }: Rating): number =>
	(value * voteCount + PRIOR_SCORE * PRIOR_VOTE_COUNT) / (voteCount + PRIOR_VOTE_COUNT);

const rankTitles = (titles: RatedTitle[], getScore: (rating: Rating) => number): TitleSummary[] =>
	deduplicateBy(
		titles.filter(({ rating }) => rating.voteCount > 0),
		({ title }) => title.externalId,
	)
		.map(({ title, rating }) => ({ title, score: getScore(rating) }))
		.sort((first, second) => second.score - first.score)
		.slice(0, MAX_RANKED_COUNT)
		.map(({ title }) => title);

export const rankByScore = (titles: RatedTitle[]): TitleSummary[] =>
	rankTitles(titles, getWeightedScore);

export const rankByVoteCount = (titles: RatedTitle[]): TitleSummary[] =>
	rankTitles(titles, (rating) => rating.voteCount);
