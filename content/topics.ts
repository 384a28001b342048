export interface Topic {
  id: string;
  title: string;
  imageId: string;
}

/** Every value of the topic column of words.tsv, in the order parents see. */
export const TOPICS: readonly Topic[] = [
  {id: 'family', title: 'Family', imageId: 'word-mother'},
  {id: 'sea-life', title: 'Sea life', imageId: 'word-fish'},
  {id: 'animals', title: 'Animals', imageId: 'word-cat'},
  {id: 'food', title: 'Food', imageId: 'word-mango'},
  {id: 'body', title: 'Body', imageId: 'word-hand'},
  {id: 'toys', title: 'Toys', imageId: 'word-kite'},
  {id: 'nature', title: 'Nature', imageId: 'word-coconut-palm'},
  {id: 'home', title: 'At home', imageId: 'word-house'},
  {id: 'clothes', title: 'Clothes', imageId: 'word-shirt'},
  {id: 'transport', title: 'Transport', imageId: 'word-dhoni'},
  {id: 'school', title: 'School', imageId: 'word-book'},
  {id: 'places', title: 'Places', imageId: 'word-mosque'},
  {id: 'people', title: 'People', imageId: 'word-doctor'},
  {id: 'numbers', title: 'Numbers', imageId: 'word-three'},
  {id: 'colours', title: 'Colours', imageId: 'word-rainbow'},
  {id: 'shapes', title: 'Shapes', imageId: 'word-triangle'},
];
