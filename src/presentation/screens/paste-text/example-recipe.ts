/** The text behind "Try an example". */
export const EXAMPLE_RECIPE_TEXT = `Carrot cake
Serves 10

Cake:
2 cups all-purpose flour
2 tsp baking powder
1 tsp ground cinnamon
1 cup brown sugar
2 eggs
1 cup milk
1/2 cup sunflower oil
1 1/2 cups grated carrot

Frosting:
8 oz cream cheese
4 tbsp butter, softened
2 cups powdered sugar

Topping:
1/2 cup walnuts, chopped

Directions
1. Heat the oven to 350°F and line a 9-inch square pan.
2. Whisk the eggs, milk, oil and brown sugar until smooth.
3. Fold in the flour, baking powder, cinnamon and carrot.
4. Bake for 30-35 minutes, until a skewer comes out clean. Leave to cool.
5. Beat the cream cheese, butter and powdered sugar, and spread over the top.
6. Sprinkle with the walnuts.`;
