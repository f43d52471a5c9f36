import { FOODS, type Food } from '@hct/domain/foods';

const list = (text: string): string[] => text.split(/,\s+/);

/** What a photo is held against before it is believed to show food. */
export const NOT_FOOD =
  list(`a person, a selfie of a face, a group of people, a baby, a hand, a foot, a dog, a cat, a bird,
  a farm animal, a wild animal, an insect, a reptile, fish swimming underwater, a flower, a houseplant,
  a tree, a garden, a landscape, the sea, the sky, a street, a building, a car, a bicycle, a boat, a train,
  a living room, a bedroom, a bathroom, an empty kitchen, an office, a shop, furniture, the floor, a wall,
  a household appliance, a kitchen utensil, a computer, a phone, an electronic device, a screenshot,
  a document, a book, a sign, a painting, clothing, shoes, a bag, jewellery, a clock, a toy, a ball,
  sports equipment, a musical instrument, a tool, a machine, a lamp, a candle, a box, money, pills,
  a medicine bottle, a medical device, toiletries, cleaning products, fabric, stationery, an object,
  a blank image, a dark blurry image`);

/** What lies around the food in a photo of a meal. */
export const SURROUNDINGS =
  list(`an empty plate, an empty white plate, an empty bowl, an empty cup, a table, a tablecloth,
  cutlery, a napkin, a tray, glass, metal, wood`);

export const VISIBLE_FOODS = FOODS.filter(({ group }) => group !== 'extra');

export const phrasesOf = ({ name, also }: Food): string[] => [name, ...also].map((each) => each.toLowerCase());
