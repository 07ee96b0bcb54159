import { z } from 'zod';
import { roundCoordinate } from '../geo/coordinates';

export const isoTimeSchema = z.iso.datetime({ offset: true });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

function hasTwoDecimals(degrees: number): boolean {
  return roundCoordinate(degrees) === degrees;
}

export const roundedLatitudeSchema = latitudeSchema.refine(hasTwoDecimals, 'Expected at most two decimals');
export const roundedLongitudeSchema = longitudeSchema.refine(hasTwoDecimals, 'Expected at most two decimals');

// z.coerce.number() would accept an empty parameter as 0.
const decimalParameterSchema = z
  .string()
  .trim()
  .regex(/^[+-]?\d+(\.\d+)?$/, 'Expected a decimal number')
  .transform(Number);

export const coordinatesQuerySchema = z.object({
  lat: decimalParameterSchema.pipe(latitudeSchema),
  lon: decimalParameterSchema.pipe(longitudeSchema),
});

export const errorReplySchema = z.object({ message: z.string() });
export const emptyReplySchema = z.object({});
