"""Maps the labels of OpenStreetMap, Overture and other sources to our categories."""

import re
from collections.abc import Iterable

from forkmark.places.models import Category

# Besides each category's own value. Labels are matched without a suffix such as "_restaurant".
_LABELS = {
    Category.RESTAURANT: "casual_eatery food_and_drink eating_drinking_location bistro diner "
    "bar_and_grill buffet canteen",
    Category.CAFE: "coffee non_alcoholic_beverage_venue juice juice_bar smoothie_juice_bar",
    Category.BAKERY: "pastry bagel patisserie_cake",
    Category.DESSERT: "cake candy chocolate confectionery crepe donut",
    Category.ICE_CREAM: "frozen_yogurt gelato shaved_ice",
    Category.TEA: "bubble_tea tea_room teahouse",
    Category.BREAKFAST: "breakfast_and_brunch brunch pancake",
    Category.BAR: "alcoholic_beverage_venue distillery lounge",
    Category.PUB: "beer_bar beer_garden biergarten gastropub izakaya",
    Category.WINE_BAR: "champagne_bar wine winery",
    Category.COCKTAIL_BAR: "cocktails speakeasy tiki_bar",
    Category.BREWERY: "brewpub cidery",
    Category.NIGHTCLUB: "dance_club night_club",
    Category.FAST_FOOD: "food_court food_truck_stand friterie hot_dog",
    Category.BURGER: "hamburger",
    Category.PIZZA: "italian_pizza pizzaria pizzeria",
    Category.SANDWICH: "delicatessen",
    Category.ITALIAN: "pasta",
    Category.JAPANESE: "okinawan okonomiyaki soba tempura tonkatsu udon yakiniku yakitori",
    Category.CHINESE: "cantonese dim_sum sichuan",
    Category.ASIAN: "asian_fusion filipino indonesian korean malaysian noodle noodles pan_asian "
    "taiwanese thai vietnamese",
    Category.INDIAN: "bangladeshi nepalese pakistani south_asian sri_lankan",
    Category.MEXICAN: "taco tacos tex_mex texmex",
    Category.MIDDLE_EASTERN: "arab falafel kebab lebanese persian shawarma syrian turkish",
    Category.SEAFOOD: "fish fish_and_chips",
    Category.STEAKHOUSE: "barbecue bbq steak steak_house",
    Category.VEGETARIAN: "vegan",
    Category.MARKET: "farmers_market marketplace night_market public_market",
    Category.PARK: "botanical_garden national_park",
}
_CATEGORY_BY_LABEL = {category.value: category for category in Category} | {
    label: category for category, labels in _LABELS.items() for label in labels.split()
}
_LABEL_SUFFIX = re.compile("_(restaurant|shop|store)$")


def find_category(labels: Iterable[str]) -> Category | None:
    """The category of the first known label. List `labels` from specific to general."""
    for label in labels:
        key = _LABEL_SUFFIX.sub("", "_".join(re.findall(r"[^\W_]+", label.lower())))
        if category := _CATEGORY_BY_LABEL.get(key):
            return category
    return None
