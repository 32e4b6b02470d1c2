using System.Globalization;

var date = new DateTime(2020, 1, 2, 15, 4, 5);
Console.WriteLine($"{date:M}|{date:Y}|{date:R}|{date:u}|{date.ToString(CultureInfo.InvariantCulture)}");
Console.WriteLine($"{DateTime.MaxValue} {date.AddTicks(1).Ticks} {TimeSpan.FromTicks(5)}");
Console.WriteLine($"{TimeSpan.FromHours(1) / 8} {TimeSpan.FromHours(1) / TimeSpan.FromMinutes(8)}");
