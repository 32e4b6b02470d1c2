var products = new List<Product>
{
    new(1, "Keyboard", Category.Hardware, 49.90m, 12),
    new(2, "Monitor", Category.Hardware, 229m, 0),
    new(3, "Editor", Category.Software, 89.5m, null),
    new(4, "Handbook", Category.Books, 19.99m, 40),
    new(5, "compiler", Category.Software, 0m, null),
};
var orders = new[]
{
    new Order { Customer = "Ada", Lines = { (1, 2), (4, 1) }, Rating = 4.5 },
    new Order { Customer = "Bob", Lines = { (3, 1) } },
    new Order { Customer = "Ada", Lines = { (4, 3), (2, 1) }, Rating = 3 },
};

PrintTitle("By category");
var categories = products
    .GroupBy(product => product.Category, (category, items) => new { Category = category, Count = items.Count(), Value = items.Sum(item => item.Price * (item.Stock ?? 0)) })
    .OrderByDescending(row => row.Value)
    .ThenBy(row => row.Category);
foreach (var row in categories) Console.WriteLine($"{row.Category,-10}|{row.Count,3}|{row.Value,10:N2}");

PrintTitle("By customer");
var sales =
    from order in orders
    from line in order.Lines
    join product in products on line.ProductId equals product.Id
    let total = product.Price * line.Quantity
    group new { product.Name, total } by order.Customer into purchases
    orderby purchases.Key
    select (Customer: purchases.Key, Total: purchases.Sum(item => item.total), Best: purchases.MaxBy(item => item.total).Name);
foreach (var (customer, total, best) in sales) Console.WriteLine($"{customer}: {total} (mostly {best})");

PrintTitle("Stock");
foreach (Product product in products.OrderBy(product => product.Name))
{
    string status = product.Stock switch
    {
        null => "download",
        0 => "sold out",
        < 20 and var count => $"only {count} left",
        _ => "plenty",
    };
    Console.WriteLine(product.Name.PadRight(12, '.') + status);
}

PrintTitle("Cheapest");
Console.WriteLine(string.Join(", ", products.OrderBy(product => product.Price).Take(2).Select(product => product.Name)));

PrintTitle("Summary");
var soldIds = orders.SelectMany(order => order.Lines, (_, line) => line.ProductId).ToHashSet();
Console.WriteLine(products.Single(product => !soldIds.Contains(product.Id)));
Console.WriteLine(orders.Where(order => order.Rating.HasValue).Average(order => order.Rating.Value));
Console.WriteLine(orders.Average(order => order.Rating));
Console.WriteLine(products.Sum(product => product.Stock));
Console.WriteLine(products.Max(product => product.Stock));
Console.WriteLine(products.FirstOrDefault(product => product.Price > 500)?.Name ?? "nothing expensive");
Console.WriteLine(products.Select(product => product with { Price = decimal.Round(product.Price * 0.85m, 1) }).Select(product => product.Price).Aggregate("", (text, price) => text + price + ";"));

static void PrintTitle(string title)
{
    Console.WriteLine();
    Console.WriteLine(title.ToUpperInvariant());
    Console.WriteLine(new string('=', title.Length));
}

enum Category
{
    Hardware,
    Software,
    Books,
}

record Product(int Id, string Name, Category Category, decimal Price, int? Stock);

class Order
{
    public string Customer { get; init; } = "";
    public List<(int ProductId, int Quantity)> Lines { get; } = [];
    public double? Rating { get; init; }
}
