/** The contributors in license.txt of github.com/game-icons/icons. The npm package does not name an icon's author. */
const ICON_AUTHORS = [
  'Lorc',
  'Delapouite',
  'John Colburn',
  'Felbrigg',
  'John Redman',
  'Carl Olsen',
  'Sbed',
  'PriorBlue',
  'Willdabeast',
  'Viscious Speed',
  'Lord Berandas',
  'Irongamer',
  'HeavenlyDog',
  'Lucas',
  'Faithtoken',
  'Skoll',
  'Andy Meneely',
  'Cathelineau',
  'Kier Heyl',
  'Aussiesim',
  'Sparker',
  'Zeromancer',
  'Rihlsul',
  'Quoting',
  'Guard13007',
  'DarkZaitzev',
  'SpencerDub',
  'GeneralAce135',
  'Zajkonur',
  'Catsu',
  'Starseeker',
  'Pepijn Poolman',
  'Pierre Leducq',
  'Caro Asercion',
  'SeregaCthtuf',
];

export const CREDIT_TEXT =
  'The illustrations include icons from game-icons.net, recolored and composed into scenes, under the CC BY 3.0 ' +
  `license (https://creativecommons.org/licenses/by/3.0/). Icons made by ${ICON_AUTHORS.join(', ')} ` +
  'and the other game-icons.net contributors.';
