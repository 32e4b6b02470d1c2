foreach (int number in new[] { 1 })
    number++;
