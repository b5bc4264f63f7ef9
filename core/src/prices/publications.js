/**
 * The rows of a price table, whose publications each hold a week as
 * `regions[region][city][grade] = [low, high, common]`. The city `''` is the whole region.
 */
export const observationsOf = ({ publications }) =>
  publications.flatMap(({ date, regions }) =>
    Object.entries(regions).flatMap(([region, cities]) =>
      Object.entries(cities).flatMap(([city, grades]) =>
        Object.entries(grades).map(([grade, [low, high, common]]) => ({
          region,
          city: city || null,
          grade,
          date,
          low,
          high,
          common,
        })),
      ),
    ),
  );
