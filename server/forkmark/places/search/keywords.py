"""The words with which users ask for a category. A change takes effect at the next import."""

# Keyed by `Category` value, and written in folded form.
_KEYWORDS = {
    "restaurant": "restaurant",
    "cafe": "cafe coffee",
    "bakery": "bakery bakeries bread pastry",
    "dessert": "dessert cake",
    "ice_cream": "ice cream icecream gelato dessert",
    "tea": "tea",
    "breakfast": "breakfast brunch restaurant",
    "bar": "bar drink",
    "pub": "pub beer drink",
    "wine_bar": "wine bar drink",
    "cocktail_bar": "cocktail bar drink",
    "brewery": "brewery breweries beer",
    "nightclub": "nightclub club",
    "fast_food": "fast food",
    "burger": "burger hamburger restaurant",
    "pizza": "pizza pizzeria italian restaurant",
    "sandwich": "sandwich sandwiches",
    "italian": "italian pasta restaurant",
    "sushi": "sushi japanese asian restaurant",
    "ramen": "ramen noodle japanese asian restaurant",
    "japanese": "japanese asian restaurant",
    "chinese": "chinese asian restaurant",
    "asian": "asian restaurant",
    "indian": "indian curry restaurant",
    "mexican": "mexican taco restaurant",
    "middle_eastern": "middle eastern kebab falafel restaurant",
    "seafood": "seafood fish restaurant",
    "steakhouse": "steakhouse steak restaurant",
    "vegetarian": "vegetarian vegan restaurant",
    "market": "market",
    "park": "park",
    "museum": "museum",
}
_ALL_KEYWORDS = {keyword for keywords in _KEYWORDS.values() for keyword in keywords.split()}


def list_category_keywords(category: str) -> list[str]:
    return _KEYWORDS.get(category, "").split()


def find_keyword(word: str) -> str | None:
    """The keyword that `word` is, or is the plural of."""
    return next((form for form in (word, word.removesuffix("s")) if form in _ALL_KEYWORDS), None)
