import { z } from 'zod';
import { wholeNumber } from '../core';

/** The year in which hometown tax began. */
export const FIRST_DONATION_YEAR = 2008;

export const donationYear = wholeNumber(FIRST_DONATION_YEAR, 2199);

export const donationYearQuery = z.object({ year: donationYear.optional() });
