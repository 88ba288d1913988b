import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {Category} from '../types/models';

interface CategoryStyle {
  icon: MaterialDesignIconsIconName;
  hue: number;
}

/** Icon and hue of each place category. Labels are in i18n/en/categories.json. */
export const categoryStyles = {
  restaurant: {icon: 'silverware-fork-knife', hue: 165},
  cafe: {icon: 'coffee', hue: 28},
  bakery: {icon: 'food-croissant', hue: 40},
  dessert: {icon: 'cupcake', hue: 320},
  ice_cream: {icon: 'ice-cream', hue: 300},
  tea: {icon: 'tea', hue: 110},
  breakfast: {icon: 'egg-fried', hue: 48},
  bar: {icon: 'liquor', hue: 255},
  pub: {icon: 'glass-mug-variant', hue: 34},
  wine_bar: {icon: 'glass-wine', hue: 335},
  cocktail_bar: {icon: 'glass-cocktail', hue: 275},
  brewery: {icon: 'hops', hue: 75},
  nightclub: {icon: 'music', hue: 240},
  fast_food: {icon: 'french-fries', hue: 44},
  burger: {icon: 'hamburger', hue: 22},
  pizza: {icon: 'pizza', hue: 4},
  sandwich: {icon: 'baguette', hue: 54},
  italian: {icon: 'pasta', hue: 135},
  sushi: {icon: 'rice', hue: 350},
  ramen: {icon: 'noodles', hue: 14},
  japanese: {icon: 'bowl-mix', hue: 225},
  chinese: {icon: 'food-takeout-box', hue: 358},
  asian: {icon: 'pot-steam', hue: 180},
  indian: {icon: 'chili-mild', hue: 18},
  mexican: {icon: 'taco', hue: 92},
  middle_eastern: {icon: 'grill', hue: 32},
  seafood: {icon: 'fish', hue: 200},
  steakhouse: {icon: 'food-steak', hue: 8},
  vegetarian: {icon: 'leaf', hue: 120},
  market: {icon: 'storefront', hue: 190},
  park: {icon: 'tree', hue: 145},
  museum: {icon: 'bank', hue: 215},
  other: {icon: 'map-marker', hue: 210},
} as const satisfies Record<Category, CategoryStyle>;
