var people = new[] { new { Name = "Ada", City = 1, Age = 36 }, new { Name = "Bob", City = 2, Age = 25 }, new { Name = "Cy", City = 1, Age = 41 } };
var cities = new[] { (Id: 1, Title: "London"), (Id: 2, Title: "Paris"), (Id: 3, Title: "Rome") };
var joined = from person in people
             join city in cities on person.City equals city.Id
             let label = person.Name + "@" + city.Title
             where person.Age > 20
             orderby city.Title descending, person.Age
             select new { label, person.Age };
foreach (var row in joined) Console.WriteLine(row);
var groups = from person in people group person.Name by person.City into names select $"{names.Key}:{string.Join("+", names)}";
Console.WriteLine(string.Join(" ", groups));
Console.WriteLine(string.Join(" ", from city in cities join person in people on city.Id equals person.City into locals select locals.Count()));
Console.WriteLine(string.Join(" ", from x in Enumerable.Range(1, 3) from y in Enumerable.Range(x, 2) where x < y select (x, y)));
