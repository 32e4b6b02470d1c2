static string Order(string dish, int count = 1, bool isSpicy = false, double? tip = null, Size size = Size.Large, params string[] extras) =>
    $"{count} {size} {dish} {isSpicy} [{tip}] {extras.Length}";
Console.WriteLine(Order("soup"));
Console.WriteLine(Order(isSpicy: true, dish: "curry"));
Console.WriteLine(Order("tea", 2, tip: 0.5));
Console.WriteLine(Order("pie", 3, false, default, Size.Small, "cream", "jam"));

enum Size { Small, Large }
