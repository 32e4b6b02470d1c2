string[] formats = { "0.00", "#.##", "#,##0.0", "000", "0.0%", "#", "0.###E+0", "0.00e-00", "$#,0.00", "0;(0);zero", "#,##0,K", "'#'0", "(###) ###-####", "00.0#" };
foreach (double value in new[] { 0, 0.5, -0.004, 2.675, -12.345, 1234567.891 })
    Console.WriteLine(string.Join(" | ", formats.Select(format => value.ToString(format))));
Console.WriteLine(5551234567L.ToString("(###) ###-####"));
