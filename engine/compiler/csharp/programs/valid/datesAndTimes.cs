var launch = new DateTime(2024, 1, 31, 15, 4, 5);
TimeSpan gap = new DateTime(2025, 3, 1) - launch;
Console.WriteLine($"{launch} {launch.DayOfWeek} {launch.AddMonths(1):yyyy-MM-dd} {launch.AddDays(335).DayOfYear} {launch:ddd d MMM yy, h:mm tt} {launch:D}");
Console.WriteLine($"{gap} {gap.Days} {gap.TotalHours:F2} {TimeSpan.FromSeconds(90.5)} {TimeSpan.FromMinutes(75):hh\\:mm} {DateTime.IsLeapYear(1900)} {launch < launch.AddSeconds(1)}");
