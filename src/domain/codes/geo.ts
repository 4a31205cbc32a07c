import { createFields, type FieldParser } from './payload';
import { parseQuery } from './uriQuery';

const NUMBER = String.raw`([+-]?(?:\d+(?:\.\d*)?|\.\d+))`;
/** `geo:latitude,longitude[,altitude][;parameters][?query]` */
const GEO_URI = new RegExp(
  String.raw`^geo: *${NUMBER}, *${NUMBER}(?:, *${NUMBER})?(?:;[^?]*)?(?:\?([^]*))?$`,
  'i',
);

export const parseGeo: FieldParser = (text) => {
  const match = GEO_URI.exec(text);
  if (!match) return null;
  const [, latitude, longitude, , query] = match;
  if (Math.abs(Number(latitude)) > 90 || Math.abs(Number(longitude)) > 180) return null;
  const place = parseQuery(query?.replaceAll('+', ' ')).get('q');
  // Android writes `geo:0,0?q=address` for a place without coordinates.
  const isPlaceholder = Boolean(place) && Number(latitude) === 0 && Number(longitude) === 0;
  return createFields({ place, coordinates: isPlaceholder ? '' : `${latitude}, ${longitude}` });
};
