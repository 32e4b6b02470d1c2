try { Console.WriteLine(); }
catch (Exception) { }
catch (FormatException) { }
