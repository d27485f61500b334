import { simulationInputs } from '@hometown-tax/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lawFor } from '../../src/subjects/deduction/limit/laws';
import { standardEstimate } from '../../src/subjects/deduction/limit/standard';
import { statutoryEstimate } from '../../src/subjects/deduction/limit/statutory';

const standard = (inputs) => standardEstimate(simulationInputs.parse(inputs)).limit;
const byLaw = (year, inputs) => statutoryEstimate(simulationInputs.parse(inputs), lawFor(year)).limit;

describe("the Ministry of Internal Affairs and Communications' table for 2024", () => {
  const families = [
    {},
    { spouse: true },
    { spouse: true, dep16_18: 1 },
    { spouse: true, dep16_18: 1, dep19_22: 1 },
  ];

  // The second column is the social insurance that the ministry assumes.
  test.each([
    [4_000_000, 600_000, [42_000, 33_000, 25_000, 12_000]],
    [5_000_000, 750_000, [61_000, 49_000, 40_000, 28_000]],
    [7_000_000, 1_050_000, [108_000, 86_000, 78_000, 66_000]],
    [10_000_000, 1_380_000, [180_000, 171_000, 157_000, 144_000]],
    [15_000_000, 1_530_000, [395_000, 395_000, 377_000, 361_000]],
    [25_000_000, 1_620_000, [855_000, 855_000, 835_000, 817_000]],
  ])('a salary of %i', (salary, socialInsurance, limits) => {
    expect(families.map((family) => byLaw(2024, { salary, socialInsurance, ...family }))).toEqual(limits);
  });
});

describe('model-computed figures: standard, then by the law of 2025, 2026 and 2027', () => {
  test.each([
    [{ salary: 0 }, [2_000, 0, 0, 0]],
    [{ salary: 2_000_000 }, [15_000, 15_000, 13_000, 13_000]],
    [{ salary: 4_500_000 }, [53_000, 49_000, 49_000, 49_000]],
    [{ salary: 4_900_000 }, [60_000, 59_000, 55_000, 55_000]],
    [{ salary: 5_000_000 }, [61_000, 61_000, 57_000, 57_000]],
    [{ salary: 5_000_000, ideco: 276_000 }, [61_000, 50_000, 50_000, 50_000]],
    [{ salary: 6_500_000 }, [98_000, 85_000, 85_000, 85_000]],
    [{ salary: 5_500_000, spouse: true }, [61_000, 60_000, 57_000, 57_000]],
    [{ salary: 3_000_000, dep19_22: 1 }, [18_000, 15_000, 14_000, 14_000]],
    [{ salary: 9_500_000, depUnder16: 1 }, [165_000, 162_000, 162_000, 162_000]],
    [{ salary: 15_000_000, spouse: true, dep16_18: 1, dep19_22: 1 }, [280_000, 336_000, 336_000, 336_000]],
    [{ salary: 100_000_000, socialInsurance: 0 }, [4_433_000, 4_453_000, 4_453_000, 4_382_000]],
  ])('%j', (inputs, limits) => {
    expect([standard(inputs), ...[2025, 2026, 2027].map((year) => byLaw(year, inputs))]).toEqual(limits);
  });
});

test('the standard estimate does not round taxable income', () => {
  expect(standard({ salary: 4_416_000 })).toBe(52_000);
});

test('any household gets whole thousands of yen, and by law at most 30% of its salary', () => {
  const money = fc.nat(100_000_000);
  const people = fc.nat(10);
  const households = fc.record(
    {
      salary: money,
      socialInsurance: money,
      medicalCosts: money,
      spouse: fc.boolean(),
      dep19_22: people,
      depUnder16: people,
    },
    { requiredKeys: ['salary'] },
  );
  fc.assert(
    fc.property(households, fc.integer({ min: 2024, max: 2027 }), (inputs, year) => {
      expect(standard(inputs) % 1_000).toBe(0);
      expect(byLaw(year, inputs) % 1_000).toBe(0);
      expect(byLaw(year, inputs)).toBeLessThanOrEqual(inputs.salary * 0.3);
    }),
    { seed: 4, numRuns: 500 },
  );
});
