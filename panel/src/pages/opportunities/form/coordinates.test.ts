import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '40.9819, 29.0254',
  ' (40.9819 29.0254) ',
  '40,9819; 29,0254',
  '40,9819, 29,0254',
  '٤٠٫٩٨١٩، ٢٩٫٠٢٥٤',
  '40°58\'54.84"N 29°01\'31.44"E',
  'geo:40.9819,29.0254?z=16',
  'geo:0,0?q=40.9819,29.0254(Moda)',
  'https://www.google.com/maps/@40.9819,29.0254,17z',
  'https://www.google.com/maps/search/40.9819,+29.0254?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=40.9819%2C29.0254',
  'https://maps.apple.com/?ll=40.9819,29.0254&q=Moda',
  'https://maps.apple.com/place?coordinate=40.9819%2C29.0254',
  'https://www.openstreetmap.org/#map=17/40.9819/29.0254',
  'https://www.bing.com/maps?cp=40.9819%7E29.0254&lvl=16',
  'https://yandex.com.tr/harita/11508/istanbul/?ll=29.0254%2C40.9819&z=16',
])('reads the coordinates in %s', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 40.9819, lon: 29.0254 });
});

test.each([
  'https://www.google.com/maps/place/Moda/@41.0,28.9,12z/data=!3d39.1!4d30.1!8m2!3d40.9819!4d29.0254',
  'https://www.openstreetmap.org/?mlat=40.9819&mlon=29.0254#map=12/41.0/28.9',
  'https://yandex.ru/maps/?ll=28.9%2C41.0&whatshere%5Bpoint%5D=29.0254%2C40.9819',
])('prefers the marker to the centre of the view in %s', link => {
  expect(parseCoordinates(link)).toEqual({ lat: 40.9819, lon: 29.0254 });
});

test.each(['-34.5, −58.25', '34°30\'0"S 58°15\'0"W'])(
  'reads the southern and western hemispheres in %s',
  text => {
    expect(parseCoordinates(text)).toEqual({ lat: -34.5, lon: -58.25 });
  },
);

test.each([
  '',
  'Moda 100%',
  '40,98',
  '91.0, 29.0',
  '40.0, 181.0',
  'https://maps.app.goo.gl/AbCdEf123',
  'https://www.google.com/maps/dir/Moda/Taksim/@41.0,28.9,12z',
])('finds no coordinates in "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates parse to the same values', () => {
  const coordinates = { lat: 41, lon: -0.123456789 };

  expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
});
