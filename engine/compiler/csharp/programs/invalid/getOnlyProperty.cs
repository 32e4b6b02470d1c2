string name = "Ada";
name.Length = 2;
